import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { Refusal } from '../refusal.ts';
import { namesakesOf, takesOver } from './namesakes.ts';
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

/** The medications whose doses must make way for one that this medication had on that date. */
export async function heirsOf(db: Database, medication: MedicationRow, date: string) {
  const successors = await successorsOf(db, medication);
  const namesakes = await namesakesOf(db, medication);
  const heirs = [...successors, ...namesakes.filter((one) => takesOver(one, medication, date))];
  return new Set(heirs.map(({ id }) => id));
}

async function successorsOf(db: Database, { id, relativeId }: MedicationRow) {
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

/** On a day that two steps of a taper share, the relative would be asked for both doses. */
export async function checkStepsApart(db: Database, step: MedicationRow): Promise<void> {
  const others = await db
    .selectFrom('medications')
    .selectAll()
    .where('relativeId', '=', step.relativeId)
    .where('deletedAt', 'is', null)
    .execute();
  if (others.some((next) => runsInto(step, next))) {
    const message =
      /* i18n */ 'Another dose takes over before then. Make that one start later, or delete it, first.';
    throw new Refusal(409, 'steps_overlap', message, { field: 'endDate' });
  }
  if (others.some((previous) => runsInto(previous, step))) {
    const message =
      /* i18n */ 'The dose before this one is still being taken then. Make that one end sooner first.';
    throw new Refusal(409, 'steps_overlap', message, { field: 'startDate' });
  }
}

function runsInto({ id, endDate }: MedicationRow, next: MedicationRow): boolean {
  return next.continuesId === id && (endDate === null || endDate >= next.startDate);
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
