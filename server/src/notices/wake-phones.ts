import { sql } from 'kysely';

import type { Services } from '../services.ts';
import { handOver, MOST_TRIES, nextTryAt } from './hand-over.ts';
import type { Push } from './push-sender.ts';

const PHONES_A_BATCH = 1000;

export interface Sleeper {
  id: string;
  tokens: string[];
}

/** Sends one batch of the silent pushes that make a relative's phone fetch its changed plan. */
export async function wakePhones(services: Services): Promise<void> {
  const { db, clock } = services;
  const { rows } = await sql<Sleeper>`
    update devices set
      wake_due_at = ${nextTryAt('wakeAttempts', clock.now())},
      wake_attempts = (wake_attempts + 1) % ${MOST_TRIES}
    where id = any(array(
      select id from devices where wake_due_at <= ${clock.now()}
      order by wake_due_at limit ${PHONES_A_BATCH} for no key update skip locked
    ))
    returning id, array(select token from push_tokens where device_id = devices.id) as tokens
  `.execute(db);

  const phones = rows.map((phone) => ({ id: phone.id, push: wakeUpOf(phone) }));
  const failed = await handOver(
    services,
    phones.map(({ push }) => push),
  );
  const woken = phones.filter(({ push }) => !failed.has(push)).map(({ id }) => id);
  // A phone whose plan changed again meanwhile is due at once, and stays so.
  await sql`
    update devices set
      wake_due_at = case when wake_due_at <= ${clock.now()} then wake_due_at end,
      wake_attempts = 0
    where id = any(${woken})
  `.execute(db);
}

export function wakeUpOf({ id, tokens }: Sleeper): Push {
  return {
    target: `device-${id}`,
    tokens,
    title: '',
    body: '',
    data: { type: 'plan_changed' },
    style: 'silent',
    collapseKey: 'plan_changed',
  };
}
