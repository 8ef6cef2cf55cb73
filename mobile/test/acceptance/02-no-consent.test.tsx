import { openPhone, signUp, startServer } from '../kit';

async function phoneWithoutConsent() {
  const server = await startServer();
  const { token } = await signUp(server, { consent: false });
  return openPhone(server, { token, path: '/today' });
}

test('without consent, Readings is locked and offers the way back to Consent', async () => {
  const phone = await phoneWithoutConsent();

  await phone.press('Readings');

  expect(await phone.findByRole('heading', { name: 'Readings' })).toBeOnTheScreen();
  expect(await phone.findByText('Your consent is needed')).toBeOnTheScreen();
  expect(phone.getByRole('button', { name: 'Review consent' })).toBeOnTheScreen();
});

test('without consent, Readings sends no health request', async () => {
  const phone = await phoneWithoutConsent();

  await phone.press('Readings');
  await phone.findByText('Your consent is needed');

  expect(phone.requests()).toContain('GET /account');
  expect(phone.requests().join()).not.toMatch(/relatives|readings|doses|medications|appointments/);
});
