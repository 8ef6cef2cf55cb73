import { expect, test } from 'vitest';

import { PASSWORD, signUp } from '../../test/families.ts';
import { newFamily } from '../../test/fixtures.ts';

const WITHDRAWAL = { healthDataGranted: false, textVersion: 1, password: PASSWORD };

async function familyWithInvitation() {
  const family = await newFamily();
  const invite = (by = family.caregiver) =>
    by.send('POST', '/invitations', { relativeId: family.relative.id });
  const pablo = await signUp(family.server, { displayName: 'Pablo' });
  return { ...family, invite, pablo, code: (await invite()).body.code };
}

const join = (caregiver, code) => caregiver.send('POST', '/invitations/redeem', { code });

test('whoever joins sees and edits the same plan', async () => {
  const { caregiver, relative, addMedication, pablo, code } = await familyWithInvitation();
  await addMedication();

  await join(pablo, code.toLowerCase());
  const [metformin] = await pablo.get(`/medications?relativeId=${relative.id}`);
  await pablo.put(`/medications/${metformin.id}`, { ...metformin, doseText: '500 mg' });

  expect(await caregiver.get(`/medications?relativeId=${relative.id}`)).toMatchObject([
    { doseText: '500 mg' },
  ]);
});

test('of two people who race for an invitation, one joins', async () => {
  const { server, pablo, code } = await familyWithInvitation();
  const ana = await signUp(server);

  const answers = await Promise.all([join(pablo, code), join(ana, code)]);

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a second invitation leaves the first good', async () => {
  const { invite, pablo, code } = await familyWithInvitation();

  await invite();

  expect((await join(pablo, code)).body).toMatchObject({ displayName: 'Carmen', isOwner: false });
});

test('an invitation expires after a day', async () => {
  const { clock, pablo, code } = await familyWithInvitation();
  clock.set('2027-03-02T06:00:00Z');

  expect((await join(pablo, code)).body.code).toBe('code_expired');
});

test("joining needs the joiner's own consent", async () => {
  const { server, code } = await familyWithInvitation();
  const ana = await signUp(server, { consent: false });

  expect((await join(ana, code)).body.code).toBe('consent_required');
});

test("someone who is already in the circle doesn't use an invitation up", async () => {
  const { caregiver, pablo, code } = await familyWithInvitation();

  expect((await join(caregiver, code)).body.code).toBe('already_member');
  expect((await join(pablo, code)).status).toBe(200);
});

test('only the owner invites, or cancels invitations', async () => {
  const { relative, invite, pablo, code } = await familyWithInvitation();
  await join(pablo, code);

  expect((await invite(pablo)).body.code).toBe('owner_only');
  expect((await pablo.send('DELETE', `/relatives/${relative.id}/invitations`)).body.code).toBe(
    'owner_only',
  );
});

test('a cancelled invitation lets nobody in', async () => {
  const { caregiver, relative, pablo, code } = await familyWithInvitation();

  await caregiver.delete(`/relatives/${relative.id}/invitations`);

  expect((await join(pablo, code)).body.code).toBe('wrong_code');
});

test("an invitation ends with the owner's consent", async () => {
  const { caregiver, pablo, code } = await familyWithInvitation();

  await caregiver.put('/consent', WITHDRAWAL);

  expect((await join(pablo, code)).body.code).toBe('wrong_code');
});

test('five wrong invitation codes make an account wait', async () => {
  const { pablo, code } = await familyWithInvitation();

  await Promise.all(Array.from({ length: 5 }, () => join(pablo, 'AAAAAAAA')));

  expect((await join(pablo, code)).status).toBe(429);
});

test('a circle holds twelve, counting open invitations', async () => {
  const { invite } = await familyWithInvitation();
  await Promise.all(Array.from({ length: 9 }, () => invite()));

  expect((await invite()).status).toBe(201);
  expect((await invite()).body.code).toBe('circle_full');
});
