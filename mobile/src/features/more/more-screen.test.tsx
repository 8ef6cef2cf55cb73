import { newFamily, openPhone, signUp, startServer } from '../../../test/kit';

test('without consent, the disclaimer, the privacy text and deletion are in reach', async () => {
  const server = await startServer();
  const { token } = await signUp(server, { consent: false });
  const phone = await openPhone(server, { token, path: '/more' });

  expect(await phone.findByText(/does not replace medical advice/)).toBeOnTheScreen();
  expect(phone.getByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
  await phone.press('Privacy and consent');
  expect(await phone.findByRole('heading', { name: 'What alerts carry' })).toBeOnTheScreen();
});

test("a member isn't offered the deletion of the relative's data, and is told why", async () => {
  const family = await newFamily();
  const { token } = await family.addSibling();
  const phone = await openPhone(family.server, { token, path: '/more' });

  expect(await phone.findByText(/Only the owner of Carmen's care circle/)).toBeOnTheScreen();
  expect(phone.queryByRole('button', { name: /(Delete|Remove) Carmen/ })).toBeNull();
});
