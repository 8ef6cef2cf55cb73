import { expect, test } from 'vitest';

import { PASSWORD, signUp } from '../../test/families.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';

async function familyWithPablo() {
  const family = await familyWithDoseAt('2027-03-01T09:00:00Z');
  const handOverTo = ({ id }, password = PASSWORD) =>
    family.caregiver.post(`/relatives/${family.relative.id}/hand-over`, { memberId: id, password });
  return { ...family, handOverTo, pablo: await family.addSibling() };
}

test('an owner who hands a relative over leaves the circle', async () => {
  const { caregiver, pablo, handOverTo } = await familyWithPablo();

  await handOverTo(pablo);

  expect(await caregiver.get('/relatives')).toEqual([]);
  expect(await pablo.get('/relatives')).toMatchObject([{ displayName: 'Carmen', isOwner: true }]);
});

test("the relative's phone gets a new plan that names the new owner", async () => {
  const { relativePhone, pablo, handOverTo } = await familyWithPablo();
  const { version } = await relativePhone.get('/phone/plan');

  await handOverTo(pablo);

  expect(await relativePhone.get(`/phone/plan?heldVersion=${version}`)).toMatchObject({
    caregiverName: 'Pablo',
  });
});

test("the alerts go on after the former owner's account is deleted", async () => {
  const { clock, caregiver, pablo, handOverTo } = await familyWithPablo();
  await handOverTo(pablo);

  await caregiver.delete('/account', { password: PASSWORD });
  await clock.advanceTo('2027-03-01T10:01:00Z');

  expect(await pablo.get('/notices')).toMatchObject([{ title: "Missed: Carmen's 09:00 dose" }]);
});

test('handing over needs the password', async () => {
  const { pablo, handOverTo } = await familyWithPablo();

  await expect(handOverTo(pablo, 'not the password')).rejects.toThrow('wrong_password');
});

test('nobody outside the circle can be made the owner', async () => {
  const { server, handOverTo } = await familyWithPablo();

  await expect(handOverTo(await signUp(server))).rejects.toThrow('gave 404');
});

test("an owner can't hand over to themselves, which would leave nobody in charge", async () => {
  const { caregiver, handOverTo } = await familyWithPablo();

  await expect(handOverTo(caregiver)).rejects.toThrow('gave 404');
});
