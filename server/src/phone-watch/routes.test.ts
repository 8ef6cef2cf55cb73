import { expect, test } from 'vitest';

import { linkPhone, signUp } from '../../test/families.ts';
import { familyWithDoseAt, newFamily } from '../../test/fixtures.ts';
import { listen } from '../../test/live-client.ts';
import { reportPhone } from '../../test/phone-reports.ts';

const statusOf = ({ caregiver, relative }) =>
  caregiver.get(`/phone-status?relativeId=${relative.id}`);

test('a phone in good order raises no concern', async () => {
  const family = await familyWithDoseAt('2027-03-01T09:00:00Z');
  family.clock.set('2027-03-01T07:00:00Z');

  await reportPhone(family);

  expect(await statusOf(family)).toEqual({ lastHeardAt: '2027-03-01T07:00:00.000Z', concerns: [] });
});

test.each([
  [{ remindersAllowed: false, exactAlarmsAllowed: false }, ['reminders_off']],
  [{ exactAlarmsAllowed: false }, ['reminders_late']],
  [{ clock: '2027-03-01T05:54:00Z' }, ['clock_off']],
  [{ clock: '2027-03-01T06:04:00Z' }, []],
  [{ utcOffsetMin: -300 }, ['zone_off']],
])('a report of %j raises %j', async (fields, concerns) => {
  const family = await newFamily();

  await reportPhone(family, fields);

  expect((await statusOf(family)).concerns).toEqual(concerns);
});

test("the start of summer time doesn't make a phone's zone look wrong", async () => {
  const family = await newFamily({ timeZone: 'Europe/Madrid', now: '2027-03-27T20:00:00Z' });
  await reportPhone(family, { utcOffsetMin: 60 });

  family.clock.set('2027-03-28T06:00:00Z');

  expect((await statusOf(family)).concerns).toEqual([]);
});

test("a pause that the phone hasn't fetched shows as the old plan", async () => {
  const family = await familyWithDoseAt('2027-03-01T09:00:00Z');
  const { caregiver, medication } = family;
  await reportPhone(family);

  await caregiver.put(`/medications/${medication.id}`, { ...medication, paused: true });

  expect((await statusOf(family)).concerns).toEqual(['old_plan']);
});

test('a new phone starts without the troubles of the one that it replaced', async () => {
  const family = await newFamily();
  await reportPhone(family, { remindersAllowed: false });

  await linkPhone(family.server, family.caregiver, family.relative);

  expect((await statusOf(family)).concerns).not.toContain('reminders_off');
});

test('a relative without a phone shows as not linked', async () => {
  const { caregiver } = await newFamily();
  const relative = await caregiver.post('/relatives', { displayName: 'Luis', timeZone: 'UTC' });

  expect(await statusOf({ caregiver, relative })).toEqual({
    lastHeardAt: null,
    concerns: ['not_linked'],
  });
});

test("another family can't see a phone's status", async () => {
  const { server, relative } = await newFamily();
  const stranger = await signUp(server);

  const { status } = await stranger.send('GET', `/phone-status?relativeId=${relative.id}`);

  expect(status).toBe(404);
});

test("a new concern reaches the caregiver's open app", async () => {
  const family = await newFamily();
  const live = await listen(family.server, family.caregiver);

  await reportPhone(family, { remindersAllowed: false });

  expect(await live.next()).toEqual({ event: 'changed', relativeId: family.relative.id });
});
