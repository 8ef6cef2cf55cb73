import type { Dose } from '@companion/core/doses';
import { sql } from 'kysely';

import { mayTouch } from '../access.ts';
import type { Caller } from '../callers.ts';
import type { Database } from '../database/database.ts';

/** A dose as the API gives it, from a table or an expression named `doses`. */
export const DOSE_FIELDS = sql`
  id, relative_id, medication_id, scheduled_at, local_date, local_time, name, dose_text,
  missed_after_min, as_needed, status, confirmed_at, source, marked_by, skip_reason,
  (select display_name from caregivers where caregivers.id = marked_by) as marked_by_name`;

export async function findDose(
  db: Database,
  caller: Caller,
  id: string,
): Promise<Dose | undefined> {
  const { rows } = await sql<Dose>`
    select ${DOSE_FIELDS} from doses
    where id = ${id} and ${mayTouch(caller, 'doses.relativeId')}`.execute(db);
  return rows[0];
}

export function lockDose(db: Database, id: string) {
  return db.selectFrom('doses').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

interface Span {
  relativeId: string;
  from?: string;
  to?: string;
}

export async function listDoses(db: Database, caller: Caller, span: Span, most: number) {
  const { rows } = await sql<Dose>`
    select ${DOSE_FIELDS} from doses
    where relative_id = ${span.relativeId} and ${mayTouch(caller, 'doses.relativeId')}
      and local_date between ${span.from ?? '-infinity'} and ${span.to ?? 'infinity'}
    order by local_date, scheduled_at, name, id
    limit ${most}`.execute(db);
  return rows;
}
