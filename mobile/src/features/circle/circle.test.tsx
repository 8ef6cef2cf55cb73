import { waitFor } from '@testing-library/react-native';

import { CACHE_KEY } from '@/api/saved-cache';
import { readValue } from '@/storage/key-values';

import { newFamily, openCaregiverPhone, openPhone, signUp } from '../../../test/kit';
import { readCode } from '../../../test/linking';

const savedCopyOn = (phone) => readValue(phone.services.database, CACHE_KEY);

async function pablosPhone(family, options) {
  const pablo = await family.addSibling();
  return { pablo, phone: await openPhone(family.server, { token: pablo.token, ...options }) };
}

test('an invited brother joins, sees the plan, and shows in the circle', async () => {
  const family = await newFamily();
  await family.addMedication();
  const ownerPhone = await openCaregiverPhone(family, { path: '/circle' });
  await ownerPhone.press('Invite someone');
  const code = await readCode(ownerPhone);
  await ownerPhone.press('Close');
  const { token } = await signUp(family.server, { displayName: 'Pablo' });
  const phone = await openPhone(family.server, { token, path: '/relative/new' });

  await phone.press('Join with an invitation');
  await phone.type('Invitation code', ` ${code.toLowerCase()}`);
  await phone.press('Join');

  expect(await phone.findByText('Metformin')).toBeOnTheScreen();
  expect(await ownerPhone.findByText('Pablo')).toBeOnTheScreen();
});

test('a shared invitation opens with its code filled in, in Spanish', async () => {
  const { server, caregiver, relative } = await newFamily();
  const { code } = await caregiver.post('/invitations', { relativeId: relative.id });
  const { token } = await signUp(server);
  const phone = await openPhone(server, { token, language: 'es', path: `/join?code=${code}` });

  await phone.press('Unirme');

  expect(await phone.findByText('Te uniste al círculo de cuidados de Carmen')).toBeOnTheScreen();
});

test('an invitation that the owner cancels is refused beside its field', async () => {
  const family = await newFamily();
  const { code } = await family.caregiver.post('/invitations', { relativeId: family.relative.id });
  const ownerPhone = await openCaregiverPhone(family, { path: '/circle' });
  await ownerPhone.press('Cancel the invitation');
  await waitFor(() =>
    expect(ownerPhone.queryByText('1 invitation not used yet')).not.toBeOnTheScreen(),
  );
  const { token } = await signUp(family.server);
  const phone = await openPhone(family.server, { token, path: `/join?code=${code}` });

  await phone.press('Join');

  expect(await phone.findByText('Code not recognised')).toBeOnTheScreen();
});

test("removal clears the member's screen and saved copy at once", async () => {
  const family = await newFamily();
  await family.addMedication();
  const { phone } = await pablosPhone(family, { path: '/today' });
  await waitFor(async () => expect(await savedCopyOn(phone)).toContain('Metformin'));
  const ownerPhone = await openCaregiverPhone(family, { path: '/circle' });

  await ownerPhone.press('Remove Pablo');
  await ownerPhone.press('Remove from the circle');

  expect(await phone.findByText('Who do you look after?')).toBeOnTheScreen();
  await waitFor(async () => expect(await savedCopyOn(phone)).not.toMatch(/Metformin|Carmen/));
});

test('the owner is warned when the member to remove is the one who linked the phone', async () => {
  const family = await newFamily();
  const pablo = await family.addSibling();
  const { code } = await pablo.post('/link-codes', { relativeId: family.relative.id });
  await family.server.client().post('/link-codes/redeem', { code, installId: pablo.id });
  const phone = await openCaregiverPhone(family, { path: '/circle' });

  await phone.press('Remove Pablo');

  expect(await phone.findByText(/Pablo linked the phone/)).toBeOnTheScreen();
});

test('a member leaves, and nothing of the relative stays on their phone, in Spanish', async () => {
  const { pablo, phone } = await pablosPhone(await newFamily(), {
    path: '/circle',
    language: 'es',
  });
  await waitFor(async () => expect(await savedCopyOn(phone)).toContain('Lucía'));

  await phone.press('Salir de este círculo');
  await phone.press('Salir');

  await waitFor(async () => expect(await savedCopyOn(phone)).not.toMatch(/Lucía|Carmen/));
  expect(await pablo.get('/relatives')).toEqual([]);
});

test('the owner leaves, after being told who takes over', async () => {
  const family = await newFamily();
  const pablo = await family.addSibling();
  const phone = await openCaregiverPhone(family, { path: '/circle' });

  await phone.press('Leave this circle');
  expect(await phone.findByText(/^Pablo becomes the owner/)).toBeOnTheScreen();
  await phone.type('Your password', family.caregiver.password);
  await phone.press('Leave');

  expect(await phone.findByText("You left Carmen's care circle")).toBeOnTheScreen();
  expect(await pablo.get('/relatives')).toMatchObject([{ isOwner: true }]);
});

test('a member is offered no way to invite or remove', async () => {
  const family = await newFamily();
  await family.addSibling({ displayName: 'Ana' });
  const { phone } = await pablosPhone(family, { path: '/circle' });

  await phone.findByText('Ana');

  expect(phone.queryByRole('button', { name: /Invite|Remove/ })).not.toBeOnTheScreen();
});

test('a member mutes "Taken"', async () => {
  const { pablo, phone } = await pablosPhone(await newFamily(), { path: '/circle' });

  await phone.press('Mute “Taken”');

  await waitFor(async () =>
    expect(await pablo.get('/relatives')).toMatchObject([{ mutesTaken: true }]),
  );
});
