import { vi } from 'vitest';

const HELD_STATEMENT = `
  select pid, application_name as name from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'
    and query like '%set status = ''missed''%'`;

/**
 * Moves the clock past the 09:00 doses' deadline, and holds the minute job in the statement that
 * marks them. Gives the process that is running it.
 */
export async function holdMinuteJob({ sql, clock, running, cleanUp }, { relative }) {
  const holder = cleanUp.adopt(await sql.connect(), (client) => client.release());
  await holder.query('begin');
  await holder.query('select from circle_members where relative_id = $1 for update', [relative.id]);
  clock.set('2027-03-01T10:00:00Z');
  // As cron is about to, with the same key.
  await sql.query(
    "select graphile_worker.add_job('minute', job_key := 'minute', max_attempts := 1)",
  );

  const findHeld = async () => (await sql.query(HELD_STATEMENT)).rows[0];
  const held = await vi.waitUntil(findHeld, { timeout: 20_000 });
  return {
    server: running().find(({ name }) => name === held.name),
    /** Left alone, PostgreSQL would finish the statement even though its client has gone. */
    async abandon() {
      await sql.query('select pg_terminate_backend($1)', [held.pid]);
      await holder.query('rollback');
    },
  };
}
