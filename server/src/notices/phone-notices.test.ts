import { expect, test } from 'vitest';

import { createFamily } from '../../test/families.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';
import { listen } from '../../test/live-client.ts';

const NINE = '2027-03-01T09:00:00Z';

async function familyWithDueDose() {
  const family = await familyWithDoseAt(NINE);
  await family.clock.advanceTo(NINE);
  return family;
}

test("the relative's phone hears on its live connection that a dose is due", async () => {
  const { server, clock, relativePhone, dose } = await familyWithDoseAt(NINE);
  const live = await listen(server, relativePhone);

  await clock.advanceTo(NINE);

  expect((await live.nextNotice()).data).toMatchObject({ type: 'dose_due', doseId: dose.id });
});

test("the relative's phone finds a due dose among its notices", async () => {
  const { relativePhone, dose } = await familyWithDueDose();

  expect(await relativePhone.get('/notices')).toMatchObject([
    { title: 'Time for your medicine', data: { type: 'dose_due', doseId: dose.id } },
  ]);
});

test("a taken dose leaves the phone's notices, and the caregiver's don't enter them", async () => {
  const { relativePhone, dose } = await familyWithDueDose();

  await relativePhone.confirm(dose, NINE);

  expect(await relativePhone.get('/notices')).toEqual([]);
});

test('a phone acknowledges its own notice', async () => {
  const { relativePhone } = await familyWithDueDose();
  const [{ id }] = await relativePhone.get('/notices');

  await relativePhone.post('/notices/acknowledge', { ids: [id] });

  expect(await relativePhone.get('/notices')).toEqual([]);
});

test("another family's phone gets none of them", async () => {
  const { server } = await familyWithDueDose();

  const { relativePhone } = await createFamily(server);

  expect(await relativePhone.get('/notices')).toEqual([]);
});
