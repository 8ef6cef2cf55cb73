import { expect, test } from 'vitest';

import { atOnce } from '../../test/accounts.ts';
import { PASSWORD as password, signUp } from '../../test/families.ts';
import { newServer } from '../../test/fixtures.ts';

/** A caregiver whose sign-up was the 9,999th from their network today. */
async function nearTheNetworksLimit() {
  const server = await newServer();
  const caregiver = await signUp(server);
  await server.db
    .updateTable('tryCounters')
    .set({ triesLeft: 1 })
    .where('triesLeft', '=', 9999)
    .execute();
  return { server, caregiver };
}

test('one network can sign up 10,000 accounts in a day, and no more', async () => {
  const { server } = await nearTheNetworksLimit();

  await signUp(server);

  await expect(signUp(server)).rejects.toThrow('gave 429');
});

test("a change of address counts against the network's mails", async () => {
  const { caregiver } = await nearTheNetworksLimit();

  await caregiver.put('/account', { displayName: 'Lucía', email: 'new@example.org', password });

  await expect(caregiver.post('/account/email/code')).rejects.toThrow('gave 429');
});

test('deleting an account and signing up again earns an address no more mail', async () => {
  const server = await newServer();
  async function mailFiveTimesAndLeave() {
    const caregiver = await signUp(server, { email: 'stranger@example.org' });
    await atOnce(4, () => caregiver.send('POST', '/account/email/code'));
    await caregiver.delete('/account', { password });
  }

  await mailFiveTimesAndLeave();
  await mailFiveTimesAndLeave();

  await expect(signUp(server, { email: 'stranger@example.org' })).rejects.toThrow('gave 429');
});
