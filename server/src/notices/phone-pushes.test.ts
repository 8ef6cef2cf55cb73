import { expect, test, vi } from 'vitest';

import { familyWithDoseAt, newFamily } from '../../test/fixtures.ts';
import { reportPhone } from '../../test/phone-reports.ts';

const NINE = '2027-03-01T09:00:00Z';
const TOKEN = 'ExponentPushToken[carmen]';

test("a changed plan wakes the relative's phone with a silent push", async () => {
  const family = await newFamily();
  await reportPhone(family);

  await family.addMedication();
  await family.server.settle();

  expect(family.server.pushSender.wakeUps.at(-1)).toMatchObject({
    target: expect.stringMatching(/^device-/),
    tokens: [TOKEN],
    data: { type: 'plan_changed' },
  });
});

test("a due dose doesn't ring by push on a phone that has its own reminder", async () => {
  const family = await familyWithDoseAt(NINE);
  await reportPhone(family);

  await family.clock.advanceTo(NINE);

  expect(family.server.pushSender.sent).toMatchObject([
    { tokens: [], data: { type: 'dose_due', doseId: family.dose.id } },
  ]);
});

test("a dose that the phone hasn't heard of rings by push, in the phone's language", async () => {
  const family = await newFamily();
  await reportPhone(family, { language: 'es' });
  await family.addMedication();

  await family.clock.advanceTo(NINE);

  expect(family.server.pushSender.sent).toMatchObject([
    { tokens: [TOKEN], title: 'Es hora de su medicamento', style: 'reminder' },
  ]);
});

test("a dose beyond the phone's last reminder rings by push", async () => {
  const family = await familyWithDoseAt(NINE);
  await reportPhone(family, { remindersUntil: '2027-03-01T08:00:00Z' });

  await family.clock.advanceTo(NINE);

  expect(family.server.pushSender.sent).toMatchObject([{ tokens: [TOKEN] }]);
});

test('a report without a token keeps the last one, and a new token replaces it', async () => {
  const family = await newFamily();
  await reportPhone(family);
  await reportPhone(family, { pushToken: 'ExponentPushToken[new]' });
  await reportPhone(family, { pushToken: null });

  await family.addMedication();
  await family.server.settle();

  expect(family.server.pushSender.wakeUps.at(-1).tokens).toEqual(['ExponentPushToken[new]']);
});

test('a reminder that failed is dropped once the dose is taken', async () => {
  const { server, clock, relativePhone, dose } = await familyWithDoseAt(NINE);
  await server.settle();
  vi.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('down'));
  await clock.advanceTo(NINE);
  await relativePhone.confirm(dose, NINE);

  await clock.advanceTo('2027-03-01T09:02:00Z');

  expect(server.pushSender.sent.map(({ data }) => data.type)).toEqual(['dose_taken']);
});
