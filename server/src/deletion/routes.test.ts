import { expect, test } from 'vitest';

import { logIn } from '../../test/accounts.ts';
import { medicationsOf } from '../../test/doses.ts';
import { createFamily, PASSWORD, signUp } from '../../test/families.ts';
import { familyWithDoseAt, newFamily, newServer } from '../../test/fixtures.ts';

const NINE = '2027-03-01T09:00:00Z';

function deleteHealthData(caller, { id }, password = PASSWORD) {
  return caller.send('DELETE', '/health-data', { relativeId: id, password });
}

function removeRelative(caller, { id }, password = PASSWORD) {
  return caller.send('DELETE', `/relatives/${id}`, { password });
}

function deleteAccount(caller, _relative, password = PASSWORD) {
  return caller.send('DELETE', '/account', { password });
}

const OF_A_RELATIVE = Object.entries({ deleteHealthData, removeRelative });
const UNLINKING = Object.entries({ removeRelative, deleteAccount });
const ALL = Object.entries({ deleteHealthData, removeRelative, deleteAccount });

test.each(ALL)('%s is refused with a wrong password', async (_name, attempt) => {
  const family = await familyWithDoseAt(NINE);

  const answer = await attempt(family.caregiver, family.relative, 'not the password');

  expect(answer).toMatchObject({ status: 400, body: { field: 'password' } });
  expect(await medicationsOf(family)).toHaveLength(1);
});

test.each(OF_A_RELATIVE)('%s is for the owner alone', async (_name, attempt) => {
  const family = await familyWithDoseAt(NINE);

  const byMember = await attempt(await family.addSibling(), family.relative);
  const byStranger = await attempt(await signUp(family.server), family.relative);

  expect([byMember.body.code, byStranger.body.code]).toEqual(['owner_only', 'not_found']);
  expect(await medicationsOf(family)).toHaveLength(1);
});

test.each(ALL)("%s leaves another family's data alone", async (_name, attempt) => {
  const family = await familyWithDoseAt(NINE);
  const leaving = await createFamily(family.server);

  const { status } = await attempt(leaving.caregiver, leaving.relative);

  expect(status).toBe(204);
  expect(await family.dosesOn('2027-03-01')).toHaveLength(1);
});

test.each(UNLINKING)("%s revokes the relative's phone", async (_name, attempt) => {
  const { caregiver, relative, relativePhone } = await newFamily();

  await attempt(caregiver, relative);

  expect((await relativePhone.send('GET', '/phone/plan')).body.code).toBe('device_revoked');
});

test('deleting health data wakes the phone, which stays linked with an empty plan', async () => {
  const { server, caregiver, relative, relativePhone } = await familyWithDoseAt(NINE);
  const { version } = await relativePhone.get('/phone/plan');
  await server.settle();
  server.pushSender.wakeUps.length = 0;

  await deleteHealthData(caregiver, relative);
  await server.settle();

  expect(server.pushSender.wakeUps).toHaveLength(1);
  expect(await relativePhone.get(`/phone/plan?heldVersion=${version}`)).toMatchObject({
    doses: [],
  });
});

test('after deleting health data the family can start again', async () => {
  const family = await familyWithDoseAt(NINE);
  await deleteHealthData(family.caregiver, family.relative);

  await family.addMedication({ name: 'Enalapril' });

  expect(await medicationsOf(family)).toMatchObject([{ name: 'Enalapril' }]);
});

test('an account that never consented can be deleted', async () => {
  const server = await newServer();
  const caregiver = await signUp(server, { consent: false });

  await deleteAccount(caregiver);

  expect((await logIn(server, caregiver)).body.code).toBe('wrong_credentials');
});

test('an owner is told who else shares each of their relatives, and a member owns none', async () => {
  const family = await newFamily();
  const sibling = await family.addSibling();

  expect(await family.caregiver.get('/account/owned-circles')).toEqual([
    { relativeId: family.relative.id, displayName: 'Carmen', otherCaregivers: ['Pablo'] },
  ]);
  expect(await sibling.get('/account/owned-circles')).toEqual([]);
});
