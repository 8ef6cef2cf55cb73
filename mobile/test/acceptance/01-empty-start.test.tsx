import { newFamily, openCaregiverPhone, openPhone, signUp, startServer } from '../kit';

test('a new family sees "Add a first medication" on Today, and no doses', async () => {
  const phone = await openCaregiverPhone(await newFamily());

  expect(await phone.findByRole('button', { name: 'Add a first medication' })).toBeOnTheScreen();
  expect(phone.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(phone.queryByText(/Pending|Taken|Missed|All is well/)).toBeNull();
});

test('an account with no relative yet is asked for one first', async () => {
  const server = await startServer();
  const { token } = await signUp(server);

  const phone = await openPhone(server, { token, path: '/today' });

  expect(await phone.findByRole('button', { name: 'Add a relative' })).toBeOnTheScreen();
});
