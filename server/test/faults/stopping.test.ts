import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from 'vitest';

import { listen } from '../live-client.ts';
import { START } from '../test-server.ts';
import { test } from './deployment.ts';
import { enrolFamily } from './load.ts';

const SOON = { timeout: 30_000 };

test('a stopping process closes its live connections and exits cleanly', async ({ deployment }) => {
  const server = await deployment.startProcess();
  const { caregiver } = await enrolFamily(server);
  const live = await listen(server, caregiver);

  const exitCode = await server.kill('SIGTERM');

  expect(exitCode).toBe(0);
  expect(await live.closed).toMatchObject({ code: 1005 });
});

test('a stopping process first answers the request that it has begun', async ({ deployment }) => {
  const server = await deployment.startProcess();
  const { relativePhone, toTap } = await enrolFamily(server);
  deployment.relays.database.stall();
  const confirming = relativePhone.confirm(toTap[0], toTap[0].scheduledAt);
  await sleep(1000);

  const stopping = server.kill('SIGTERM');
  await sleep(1000);
  deployment.relays.database.restore();

  expect(await confirming).toMatchObject({ status: 'taken' });
  expect(await stopping).toBe(0);
});

test('a stopping process leaves the rest of a long push run to the next, and none goes twice', async ({
  deployment,
}) => {
  const pushes = () => deployment.expo.accepted.flat();
  const server = await deployment.startProcess();
  const family = await enrolFamily(server);
  await oweNotices(deployment, family, 3000);
  await family.addMedication({ name: 'Enalapril' });
  await expect.poll(pushes, SOON).not.toHaveLength(0);

  await server.kill('SIGTERM');
  const sentByFirst = pushes().length;
  const next = await deployment.startProcess();
  await expect.poll(() => pushes().length, SOON).toBeGreaterThanOrEqual(3000);
  await next.kill('SIGTERM');

  expect(sentByFirst).toBeLessThan(3000);
  expect(pushes()).toHaveLength(3000);
  expect(new Set(pushes().map(({ collapseId }) => collapseId)).size).toBe(3000);
});

/** Each is about a relative of its own, so that each is a push of its own. */
function oweNotices({ sql }, { caregiver }, count) {
  return sql.query(
    `with added as (
      insert into relatives
        (caregiver_id, display_name, time_zone, glucose_unit, speaks_doses, created_at)
      select $1, 'Carmen', 'UTC', 'mg/dL', false, $3 from generate_series(1, $2) returning id
    ), joined as (
      insert into circle_members (relative_id, caregiver_id, joined_at) select id, $1, $3 from added
    )
    insert into notices (type, relative_id, caregiver_id, created_at, push_due_at)
    select 'refill_due', id, $1, $3, $3 from added`,
    [caregiver.id, count, START],
  );
}
