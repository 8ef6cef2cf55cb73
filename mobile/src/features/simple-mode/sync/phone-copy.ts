import { planSchema, type Plan } from '@companion/core/plans';

import type { Database, Sql } from '@/device/sql';

import { forgetSettled, readOutbox, type StoredEntry } from './outbox';

export interface PhoneCopy {
  /** Null until the first sync. */
  plan: Plan | null;
  outbox: StoredEntry[];
}

/** Read together: an old plan beside a newer outbox would offer a taken dose again. */
export function readCopy(database: Database): Promise<PhoneCopy> {
  return database.transaction(async (sql) => ({
    plan: await readPlan(sql),
    outbox: await readOutbox(sql),
  }));
}

export function savePlan(database: Database, plan: Plan): Promise<void> {
  return database.transaction(async (sql) => {
    const held = await readPlan(sql);
    const wasDeleted = held && held.healthRecordOpenedAt !== plan.healthRecordOpenedAt;
    if (wasDeleted) await dropCopy(sql);
    await forgetSettled(sql, plan.madeAt);
    await sql.run('INSERT OR REPLACE INTO plan (id, body) VALUES (1, ?)', [JSON.stringify(plan)]);
  });
}

export function dropCopy(sql: Sql): Promise<void> {
  return sql.exec('DELETE FROM plan; DELETE FROM outbox');
}

async function readPlan(sql: Sql): Promise<Plan | null> {
  const [row] = await sql.all<{ body: string }>('SELECT body FROM plan');
  if (!row) return null;
  // One that an older release saved in another shape is as good as none: the next sync replaces it.
  return planSchema.safeParse(JSON.parse(row.body)).data ?? null;
}
