import { expect, test } from 'vitest';

import { linkPhone } from '../../test/families.ts';
import { newFamily } from '../../test/fixtures.ts';
import { reportPhone } from '../../test/phone-reports.ts';

/** Linked on 1 March at 06:00, with no dose due until April. */
async function quietFamily() {
  const family = await newFamily();
  await family.addMedication({ startDate: '2027-04-01' });
  return { ...family, pushes: family.server.pushSender.sent };
}

test('less than a day of silence sends nothing', async () => {
  const { clock, pushes } = await quietFamily();

  await clock.advanceTo('2027-03-02T05:59:00Z');

  expect(pushes).toEqual([]);
});

test('a day of silence sends one notice, however long it lasts', async () => {
  const { clock, pushes } = await quietFamily();

  await clock.advanceTo('2027-03-02T06:00:00Z');
  await clock.advanceTo('2027-03-05T06:00:00Z');

  expect(pushes).toMatchObject([
    {
      title: "No word from Carmen's phone for a day",
      body: "Carmen's phone was last heard from at 06:00 on 1 March. It may be switched off or have no connection.",
    },
  ]);
});

test('a phone that comes back and falls silent again sends another', async () => {
  const family = await quietFamily();
  await family.clock.advanceTo('2027-03-02T06:00:00Z');
  await reportPhone(family);

  await family.clock.advanceTo('2027-03-03T06:00:00Z');

  expect(family.pushes).toHaveLength(2);
});

test('a phone that was replaced may stay silent', async () => {
  const { server, clock, caregiver, relative } = await quietFamily();
  clock.set('2027-03-01T20:00:00Z');
  await linkPhone(server, caregiver, relative);

  await clock.advanceTo('2027-03-02T07:00:00Z');

  expect(await caregiver.get('/notices')).toEqual([]);
});
