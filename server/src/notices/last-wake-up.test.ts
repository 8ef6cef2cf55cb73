import { expect, test } from 'vitest';

import { createFamily, linkPhone, PASSWORD as password } from '../../test/families.ts';
import { newFamily } from '../../test/fixtures.ts';
import { reportPhone } from '../../test/phone-reports.ts';

const endings = {
  'is replaced': ({ server, caregiver, relative }) => linkPhone(server, caregiver, relative),
  'is unlinked': ({ caregiver, relative }) => caregiver.delete(`/relatives/${relative.id}/phone`),
  'loses its relative': ({ caregiver, relative }) =>
    caregiver.delete(`/relatives/${relative.id}`, { password }),
  'loses its account': ({ caregiver }) => caregiver.delete('/account', { password }),
};

test.each(Object.entries(endings))('a phone that %s is woken, to stop ringing', async (_, end) => {
  const family = await newFamily();
  await reportPhone(family);
  await reportPhone(await createFamily(family.server), { pushToken: 'ExponentPushToken[other]' });

  await end(family);
  await family.server.settle();

  expect(family.server.pushSender.wakeUps).toMatchObject([
    { tokens: ['ExponentPushToken[carmen]'] },
  ]);
});
