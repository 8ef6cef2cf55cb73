import { setTimeout as sleep } from 'node:timers/promises';

import { vi } from 'vitest';

import { audit, missedPushes, NO_HARM } from './audit.ts';
import { test } from './deployment.ts';
import { holdMinuteJob } from './hold-minute-job.ts';
import { startLoad } from './load.ts';

// Cron runs by the real clock, so recovering can take until the next real minute.
const BY_NEXT_MINUTE = { timeout: 80_000, interval: 250 };
vi.setConfig({ testTimeout: 150_000 });

test.concurrent(
  'when a process is killed in the minute job, the other finishes the work',
  async ({ deployment, expect }) => {
    await deployment.startTwoProcesses();
    const load = await startLoad(deployment);
    const job = await holdMinuteJob(deployment, load.families[0]);

    await job.server.kill('SIGKILL');
    await job.abandon();
    await load.finish();

    await expect
      .poll(() => audit(deployment, load), BY_NEXT_MINUTE)
      .toEqual({ ...NO_HARM, missedDoses: 8 });
    expect(missedPushes(deployment)).toHaveLength(8);
  },
);

test.concurrent(
  'both processes outlive a restart of PostgreSQL in the minute job',
  async ({ deployment, expect }) => {
    await deployment.startTwoProcesses();
    const load = await startLoad(deployment);
    const job = await holdMinuteJob(deployment, load.families[0]);

    deployment.relays.database.cut();
    await job.abandon();
    await sleep(3000);
    deployment.relays.database.restore();
    await load.finish();

    expect(deployment.running()).toHaveLength(2);
    await expect
      .poll(() => audit(deployment, load), BY_NEXT_MINUTE)
      .toEqual({ ...NO_HARM, missedDoses: 8 });
    expect(missedPushes(deployment)).toHaveLength(8);
  },
);

test.concurrent(
  'both processes answer 503 through a stall of PostgreSQL, and then catch up',
  async ({ deployment, expect }) => {
    await deployment.startTwoProcesses();
    const load = await startLoad(deployment);

    deployment.relays.database.stall();
    deployment.clock.set('2027-03-01T10:00:00Z');
    await sleep(8000);
    deployment.relays.database.restore();
    await load.finish();

    expect(load.statuses).toContain(503);
    expect(deployment.running()).toHaveLength(2);
    await expect
      .poll(() => audit(deployment, load), BY_NEXT_MINUTE)
      .toEqual({ ...NO_HARM, missedDoses: 8 });
    expect(missedPushes(deployment)).toHaveLength(8);
  },
);

test.concurrent(
  'it starts and serves while push and mail are down, and sends once they are back',
  async ({ deployment, expect }) => {
    const { relays, clock, smtp } = deployment;
    relays.push.cut();
    relays.mail.cut();
    await deployment.startTwoProcesses();
    const load = await startLoad(deployment);
    await load.finish();

    relays.push.restore();
    relays.mail.restore();
    clock.set('2027-03-01T10:00:00Z');

    await expect
      .poll(() => audit(deployment, load), BY_NEXT_MINUTE)
      .toEqual({ ...NO_HARM, missedDoses: 8 });
    await expect.poll(() => smtp.received, BY_NEXT_MINUTE).toHaveLength(8);
  },
);

test.concurrent(
  'after three days with everything stopped, each caregiver sees one "Missed"',
  async ({ deployment, expect }) => {
    const servers = await deployment.startTwoProcesses();
    const load = await startLoad(deployment);

    await Promise.all(servers.map((server) => server.kill('SIGKILL')));
    deployment.clock.set('2027-03-04T10:00:00Z');
    await deployment.startTwoProcesses();

    // Once its taps are in, a family has missed Metformin four times and 3 March's six Levodopa doses.
    await expect
      .poll(() => audit(deployment, load), BY_NEXT_MINUTE)
      .toEqual({ ...NO_HARM, missedDoses: 80 });
    expect(new Set(missedPushes(deployment).map(({ collapseId }) => collapseId)).size).toBe(8);
  },
);
