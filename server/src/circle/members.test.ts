import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { linkPhone, PASSWORD } from '../../test/families.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';

async function familyWithPablo() {
  const family = await familyWithDoseAt('2027-03-01T09:00:00Z');
  const relativeId = family.relative.id;
  const pushesTo = ({ id }) =>
    family.server.pushSender.sent
      .filter(({ target }) => target === id)
      .map(({ data }) => data.type);
  return {
    ...family,
    relativeId,
    pushesTo,
    pablo: await family.addSibling(),
    circle: `/relatives/${relativeId}/circle`,
  };
}

test('the circle says who owns it, who asks, and who linked the phone', async () => {
  const { server, relative, pablo, circle } = await familyWithPablo();
  await linkPhone(server, pablo, relative);

  expect(await pablo.get(circle)).toMatchObject({
    members: [
      { displayName: 'Lucía', isOwner: true, isYou: false, linkedThePhone: false },
      { displayName: 'Pablo', isOwner: false, isYou: true, linkedThePhone: true },
    ],
    openInvitations: 0,
  });
});

test('muting "Taken" spares that member alone', async () => {
  const { server, clock, caregiver, pablo, relativeId, relativePhone, dose, pushesTo } =
    await familyWithPablo();
  await pablo.put(`/relatives/${relativeId}/alerts`, { mutesTaken: true });
  await clock.advanceTo('2027-03-01T09:05:00Z');

  await relativePhone.confirm(dose, '2027-03-01T09:05:00Z');
  await server.runJob('sendPushes');

  expect([pushesTo(caregiver), pushesTo(pablo)]).toEqual([['dose_taken'], []]);
});

test('a member who mutes "Taken" still hears of a missed dose', async () => {
  const { clock, pablo, relativeId, pushesTo } = await familyWithPablo();
  await pablo.put(`/relatives/${relativeId}/alerts`, { mutesTaken: true });

  await clock.advanceTo('2027-03-01T10:01:00Z');

  expect(pushesTo(pablo)).toEqual(['dose_missed']);
});

test('only the owner removes someone else', async () => {
  const { pablo, addSibling, circle } = await familyWithPablo();
  const ana = await addSibling({ displayName: 'Ana' });

  expect((await pablo.send('DELETE', `${circle}/${ana.id}`)).body.code).toBe('owner_only');
});

test("the owner can't leave the records without an owner", async () => {
  const { caregiver, circle } = await familyWithPablo();

  expect((await caregiver.send('DELETE', `${circle}/${caregiver.id}`)).body.code).toBe(
    'owner_stays',
  );
});

test("a removed member can't come back with a spare invitation", async () => {
  const { caregiver, pablo, relativeId, circle } = await familyWithPablo();
  const { code } = await caregiver.post('/invitations', { relativeId });

  await caregiver.delete(`${circle}/${pablo.id}`);

  expect((await pablo.send('POST', '/invitations/redeem', { code })).body.code).toBe('wrong_code');
});

describe.each([
  ['is removed', ({ caregiver, pablo, circle }) => caregiver.delete(`${circle}/${pablo.id}`)],
  ['leaves', ({ pablo, circle }) => pablo.delete(`${circle}/${pablo.id}`)],
  [
    'withdraws consent',
    ({ pablo }) =>
      pablo.put('/consent', { healthDataGranted: false, textVersion: 1, password: PASSWORD }),
  ],
])('a member who %s', (_how, part) => {
  test('reaches the relative no more', async () => {
    const family = await familyWithPablo();

    await part(family);
    await family.pablo.put('/consent', { healthDataGranted: true, textVersion: 1 });

    expect(await family.pablo.get('/relatives')).toEqual([]);
    expect(
      (await family.pablo.send('GET', `/medications?relativeId=${family.relativeId}`)).status,
    ).toBe(404);
  });

  test('gets no more pushes', async () => {
    const family = await familyWithPablo();

    await part(family);
    await family.clock.advanceTo('2027-03-01T10:01:00Z');

    expect([family.caregiver, family.pablo].map(family.pushesTo)).toEqual([['dose_missed'], []]);
  });

  test('leaves no good link code behind', async () => {
    const family = await familyWithPablo();
    const { code } = await family.pablo.post('/link-codes', { relativeId: family.relativeId });

    await part(family);

    const refused = await family.server
      .client()
      .send('POST', '/link-codes/redeem', { code, installId: randomUUID() });
    expect(refused.body.code).toBe('wrong_code');
  });

  test('leaves no good unlink code behind', async () => {
    const family = await familyWithPablo();
    const { code } = await family.pablo.post('/unlink-codes', { relativeId: family.relativeId });

    await part(family);

    const refused = await family.relativePhone.send('POST', '/unlink-codes/redeem', { code });
    expect(refused.body.code).toBe('wrong_code');
  });
});
