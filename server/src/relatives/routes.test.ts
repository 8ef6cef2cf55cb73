import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { signUp } from '../../test/families.ts';
import { familyWithDoseAt, newFamily, newServer } from '../../test/fixtures.ts';

const JOSE = { displayName: 'José', timeZone: 'America/Bogota' };

test('a relative needs only a name and a time zone, and no consent', async () => {
  const caregiver = await signUp(await newServer(), { consent: false });

  const added = await caregiver.send('POST', '/relatives', JOSE);

  expect(added).toMatchObject({
    status: 201,
    body: {
      ...JOSE,
      isOwner: true,
      glucoseUnit: 'mg/dL',
      phoneLinkedAt: null,
      healthRecordOpenedAt: null,
    },
  });
});

test.each([
  ['displayName', '   '],
  ['displayName', 'x'.repeat(41)],
  ['timeZone', 'Europe/Atlantis'],
  ['phone', 'the landline'],
])('%s "%s" is refused by name', async (field, value) => {
  const { caregiver } = await newFamily();

  const refused = await caregiver.send('POST', '/relatives', { ...JOSE, [field]: value });

  expect(refused).toMatchObject({ status: 400, body: { field } });
});

test('a relative sent twice under one id is saved once', async () => {
  const { caregiver } = await newFamily();
  const jose = { ...JOSE, id: randomUUID() };

  await Promise.all([caregiver.post('/relatives', jose), caregiver.post('/relatives', jose)]);

  expect(await caregiver.get('/relatives')).toMatchObject([{ displayName: 'Carmen' }, jose]);
});

test("another family's id gives no way in", async () => {
  const { server, relative } = await newFamily();
  const stranger = await signUp(server);

  const refused = await stranger.send('POST', '/relatives', { ...JOSE, id: relative.id });

  expect(refused.body.code).toBe('id_in_use');
  expect(await stranger.get('/relatives')).toEqual([]);
});

test('a caregiver can add 20 relatives at most', async () => {
  const { caregiver } = await newFamily();

  await Promise.all(Array.from({ length: 22 }, () => caregiver.send('POST', '/relatives', JOSE)));

  expect(await caregiver.get('/relatives')).toHaveLength(20);
});

test('a relative can be sent back as it was read, but never with another owner', async () => {
  const { caregiver, relative, addSibling } = await newFamily();
  const pablo = await addSibling();

  const saved = await pablo.put(`/relatives/${relative.id}`, {
    ...relative,
    displayName: 'Mamá',
    caregiverId: pablo.id,
  });

  expect(saved).toMatchObject({ displayName: 'Mamá', caregiverId: caregiver.id });
});

test('an edit keeps the fields that it leaves out', async () => {
  const details = { phone: '+34 600 123 456', glucoseUnit: 'mmol/L', speaksDoses: true };
  const { caregiver, relative } = await newFamily(details);

  const saved = await caregiver.put(`/relatives/${relative.id}`, { displayName: 'Mamá' });

  expect(saved).toMatchObject(details);
});

test('a new time zone moves the coming doses to its clocks', async () => {
  const { caregiver, relative, dosesOn } = await familyWithDoseAt('2027-03-01T09:00:00Z');

  await caregiver.put(`/relatives/${relative.id}`, { timeZone: 'Europe/Madrid' });

  expect(await dosesOn('2027-03-01')).toMatchObject([{ scheduledAt: '2027-03-01T08:00:00.000Z' }]);
});

test("flying west doesn't bring today's taken dose round again", async () => {
  const family = await familyWithDoseAt('2027-03-01T09:00:00Z');
  await family.clock.advanceTo('2027-03-01T09:05:00Z');
  await family.relativePhone.confirm(family.dose, '2027-03-01T09:05:00Z');

  await family.caregiver.put(`/relatives/${family.relative.id}`, { timeZone: 'America/Bogota' });

  expect(await family.dosesOn('2027-03-01')).toMatchObject([{ status: 'taken' }]);
});
