import { expect, test } from 'vitest';

import { medicationsOf } from '../../test/doses.ts';
import { PASSWORD, signUp } from '../../test/families.ts';
import { familyWithDoseAt, newFamily, newServer } from '../../test/fixtures.ts';
import { GLUCOSE } from '../../test/readings.ts';

const NINE = '2027-03-01T09:00:00Z';
const YES = { healthDataGranted: true, textVersion: 1 };
const NO = { healthDataGranted: false, textVersion: 1 };
const WITHDRAWAL = { ...NO, password: PASSWORD };

test('declining needs no password, and is recorded', async () => {
  const caregiver = await signUp(await newServer(), { consent: false });

  expect(await caregiver.put('/consent', NO)).toEqual({
    ...NO,
    grantedAt: null,
    withdrawnAt: null,
  });
});

test('agreeing again keeps the time of the first agreement', async () => {
  const { caregiver, clock } = await newFamily();
  clock.set(NINE);

  const consent = await caregiver.put('/consent', YES);

  expect(consent.grantedAt).toBe('2027-03-01T06:00:00.000Z');
});

test('health data is refused until consent is given', async () => {
  const caregiver = await signUp(await newServer({ now: NINE }), { consent: false });
  const relative = await caregiver.post('/relatives', { displayName: 'Carmen', timeZone: 'UTC' });
  const reading = { ...GLUCOSE, relativeId: relative.id };

  const before = await caregiver.send('POST', '/readings', reading);
  await caregiver.put('/consent', YES);
  const after = await caregiver.send('POST', '/readings', reading);

  expect([before.status, after.status]).toEqual([403, 201]);
});

test('withdrawing without the password deletes nothing', async () => {
  const family = await familyWithDoseAt(NINE);

  const answer = await family.caregiver.send('PUT', '/consent', NO);

  expect(answer).toMatchObject({ status: 400, body: { field: 'password' } });
  expect(await medicationsOf(family)).toHaveLength(1);
});

test('a repeated withdrawal keeps the time of the first', async () => {
  const { caregiver, clock } = await newFamily();
  await caregiver.put('/consent', WITHDRAWAL);
  clock.set(NINE);

  const consent = await caregiver.put('/consent', WITHDRAWAL);

  expect(consent).toMatchObject({ ...NO, withdrawnAt: '2027-03-01T06:00:00.000Z' });
});

test('agreeing after a withdrawal starts afresh, with the phone still linked', async () => {
  const family = await familyWithDoseAt(NINE);
  await family.caregiver.put('/consent', WITHDRAWAL);

  await family.caregiver.put('/consent', YES);
  await family.addMedication({ name: 'Enalapril', endDate: '2027-03-01' });

  expect((await family.relativePhone.get('/phone/plan')).doses).toMatchObject([
    { name: 'Enalapril' },
  ]);
});

test("an owner's withdrawal ends the others' access, even if the owner agrees again", async () => {
  const { caregiver, addSibling } = await newFamily();
  const sibling = await addSibling();

  await caregiver.put('/consent', WITHDRAWAL);
  await caregiver.put('/consent', YES);

  expect(await sibling.get('/relatives')).toEqual([]);
});

test("an owner's withdrawal voids their invitations", async () => {
  const { server, caregiver, relative } = await newFamily();
  const { code } = await caregiver.post('/invitations', { relativeId: relative.id });
  const invited = await signUp(server);

  await caregiver.put('/consent', WITHDRAWAL);
  await caregiver.put('/consent', YES);

  expect((await invited.send('POST', '/invitations/redeem', { code })).status).toBe(400);
});

test("after a member's withdrawal, the alerts go on for the owner alone", async () => {
  const { server, caregiver, addSibling } = await familyWithDoseAt(NINE);
  const sibling = await addSibling();

  await sibling.put('/consent', WITHDRAWAL);
  await server.clock.advanceTo('2027-03-01T10:01:00Z');

  const alerts = server.pushSender.sent.filter(({ data }) => data.type === 'dose_missed');
  expect(alerts).toMatchObject([{ target: caregiver.id }]);
});
