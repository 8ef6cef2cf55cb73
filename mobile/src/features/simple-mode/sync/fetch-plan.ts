import { HOUR, timeBetween } from '@companion/core/durations';
import { planSchema } from '@companion/core/plans';

import type { Api } from '@/api/client';
import type { Services } from '@/device/services';

import { readCopy, savePlan, type PhoneCopy } from './phone-copy';

/** Even an unchanged plan is fetched this often, so that it keeps reaching 30 days ahead. */
const RENEWED_AFTER = HOUR;

/** Gives how far this phone's clock is ahead of the server's, if a new plan shows it. */
export async function fetchPlan(api: Api, { database, clock }: Services): Promise<number> {
  const askedAt = clock.now();
  const heldVersion = versionWorthKeeping(await readCopy(database), askedAt);
  const plan = await api.get('/phone/plan', planSchema.optional(), { heldVersion });
  if (!plan) return 0;
  await savePlan(database, plan);
  return timeBetween(plan.madeAt, askedAt);
}

function versionWorthKeeping({ plan, outbox }: PhoneCopy, now: Date): number | undefined {
  if (!plan || Math.abs(timeBetween(plan.madeAt, now)) >= RENEWED_AFTER) return undefined;
  const lacksSentTap = outbox.some(({ kind, state }) => kind === 'tap' && state === 'sent');
  return lacksSentTap ? undefined : plan.version;
}
