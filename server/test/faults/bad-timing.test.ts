import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import { expect } from 'vitest';

import { parseConfig } from '../../src/config.ts';
import { createDatabase, createPool } from '../../src/database/database.ts';
import { createLog } from '../../src/log.ts';
import { signUp } from '../families.ts';
import { test } from './deployment.ts';
import { enrolFamily } from './load.ts';

test('a write is kept although an earlier "begin" timed out', async ({ deployment }) => {
  const config = parseConfig({ ...deployment.settings, LOG_LEVEL: 'error' });
  const db = deployment.cleanUp.use(createDatabase(createPool(config, createLog(config), 1)));
  await sql`create table notes (text text)`.execute(db);
  deployment.relays.database.stall();
  await expect(db.transaction().execute(async () => {})).rejects.toThrow('timeout');
  deployment.relays.database.restore();

  await expect.poll(() => sql`insert into notes values ('kept')`.execute(db)).toBeDefined();

  expect((await deployment.sql.query('select text from notes')).rows).toEqual([{ text: 'kept' }]);
});

test("a push that goes out while PostgreSQL restarts isn't sent again", async ({ deployment }) => {
  const { database, push } = deployment.relays;
  const pushedDoses = () => deployment.expo.accepted.flat().map(({ data }) => data.doseId);
  const [server] = await deployment.startTwoProcesses();
  const { relativePhone, toTap } = await enrolFamily(server);
  const [first, second] = toTap;
  push.stall();
  await Promise.all([push.nextConnection(), relativePhone.confirm(first, first.scheduledAt)]);

  database.cut();
  push.restore();
  await sleep(3000);
  database.restore();

  await relativePhone.confirm(second, second.scheduledAt);
  await expect.poll(pushedDoses, { timeout: 30_000 }).toContain(second.id);
  expect(pushedDoses()).toEqual([first.id, second.id]);
});

test("a mail server that hangs doesn't hold up pushes", async ({ deployment }) => {
  deployment.relays.mail.stall();
  const server = await deployment.startProcess();
  const { relativePhone, toTap } = await enrolFamily(server);
  await signUpOneByOne(server, 8);

  await relativePhone.confirm(toTap[0], toTap[0].scheduledAt);

  // Well before the first mail gives up, after 15 seconds.
  await expect.poll(() => deployment.expo.accepted, { timeout: 6000 }).toHaveLength(1);
});

/** Far enough apart for each to start a mail job of its own. */
async function signUpOneByOne(server, count) {
  for (let done = 0; done < count; done += 1) await Promise.all([signUp(server), sleep(200)]);
}
