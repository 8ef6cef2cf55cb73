import { expect, test } from 'vitest';

import { linkPhone } from '../../test/families.ts';
import { newFamily } from '../../test/fixtures.ts';

async function familyWithUnlinkCode() {
  const family = await newFamily();
  const issue = () =>
    family.caregiver.send('POST', '/unlink-codes', { relativeId: family.relative.id });
  return { ...family, issue, code: (await issue()).body.code };
}

const unlink = (phone, code) => phone.send('POST', '/unlink-codes/redeem', { code });

test('a phone unlinks itself with its code', async () => {
  const { caregiver, relativePhone, code } = await familyWithUnlinkCode();

  await unlink(relativePhone, code);

  expect((await relativePhone.send('GET', '/phone/plan')).body.code).toBe('device_revoked');
  expect(await caregiver.get('/relatives')).toMatchObject([{ phoneLinkedAt: null }]);
});

test("an unlink code is no good on the relative's next phone", async () => {
  const { server, caregiver, relative, code } = await familyWithUnlinkCode();
  const nextPhone = await linkPhone(server, caregiver, relative);

  expect((await unlink(nextPhone, code)).body.code).toBe('wrong_code');
});

test('an unlink code expires after 15 minutes', async () => {
  const { clock, relativePhone, code } = await familyWithUnlinkCode();
  clock.set('2027-03-01T06:15:00Z');

  expect((await unlink(relativePhone, code)).body.code).toBe('code_expired');
});

test('a new unlink code voids the old one', async () => {
  const { relativePhone, code, issue } = await familyWithUnlinkCode();

  await issue();

  expect((await unlink(relativePhone, code)).body.code).toBe('wrong_code');
});

test('five wrong unlink codes make the phone wait, and leave it linked', async () => {
  const { relativePhone, code } = await familyWithUnlinkCode();

  await Promise.all(Array.from({ length: 5 }, () => unlink(relativePhone, 'AAAAAAAA')));

  expect((await unlink(relativePhone, code)).status).toBe(429);
  expect((await relativePhone.send('GET', '/phone/plan')).status).toBe(200);
});

test('a caregiver unlinks a phone from afar', async () => {
  const { caregiver, relative, relativePhone } = await newFamily();

  await caregiver.delete(`/relatives/${relative.id}/phone`);

  expect((await relativePhone.send('GET', '/phone/plan')).body.code).toBe('device_revoked');
});

test('there is no unlink code without a linked phone', async () => {
  const { relativePhone, code, issue } = await familyWithUnlinkCode();
  await unlink(relativePhone, code);

  expect(await issue()).toMatchObject({ status: 409, body: { code: 'not_linked' } });
});
