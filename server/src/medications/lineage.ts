import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import type { MedicationRow } from './tables.ts';

// A taper's steps, or a medicine that was deleted and added again, are one medicine to the relative.

/** The medications that this one takes over from, the nearest first. */
export async function predecessorsOf(db: Database, { continuesId }: MedicationRow) {
  if (!continuesId) return [];
  const { rows } = await sql<MedicationRow>`
    with recursive earlier as (
      select * from medications where id = ${continuesId}
      union all
      select medications.* from earlier join medications on medications.id = earlier.continues_id
    )
    select * from earlier`.execute(db);
  return rows;
}

/** The medications that take over from this one, the nearest first. */
export async function successorsOf(db: Database, { id, relativeId }: MedicationRow) {
  const { rows } = await sql<MedicationRow>`
    with recursive theirs as (select * from medications where relative_id = ${relativeId}),
    later as (
      select * from theirs where continues_id = ${id}
      union all
      select theirs.* from later join theirs on theirs.continues_id = later.id
    )
    select * from later`.execute(db);
  return rows;
}

export function lastDeletedNamesake(db: Database, relativeId: string, name: string) {
  return db
    .selectFrom('medications')
    .select('id')
    .where('relativeId', '=', relativeId)
    .where('deletedAt', 'is not', null)
    .where(sql`lower(name)`, '=', sql`lower(${name})`)
    .orderBy('deletedAt', 'desc')
    .limit(1);
}
