import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { signUp } from '../../test/families.ts';
import { newServer } from '../../test/fixtures.ts';
import { statementsWaiting } from '../../test/locks.ts';

test('a relative who is added while consent is being given gets a health record', async () => {
  const server = await newServer();
  const caregiver = await signUp(server, { consent: false });
  const obstacle = await server.db.startTransaction().execute();
  await sql`lock table health_records in exclusive mode`.execute(obstacle);

  const both = Promise.all([
    caregiver.put('/consent', { healthDataGranted: true, textVersion: 1 }),
    caregiver.post('/relatives', { displayName: 'Carmen', timeZone: 'UTC' }),
  ]);
  await expect.poll(() => statementsWaiting(server), { timeout: 4000 }).toBe(2);
  await Promise.all([obstacle.commit().execute(), both]);

  expect(await caregiver.get('/relatives')).toMatchObject([
    { healthRecordOpenedAt: '2027-03-01T06:00:00.000Z' },
  ]);
});
