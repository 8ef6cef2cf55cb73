import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import type { Scope } from './scope.ts';

function dosesIn(db: Database, { relativeId, from, to }: Scope) {
  return db
    .selectFrom('doses')
    .where('relativeId', '=', relativeId)
    .where('localDate', '>=', from)
    .where('localDate', '<=', to);
}

export function doseCounts(db: Database, scope: Scope) {
  return dosesIn(db, scope)
    .select([
      'medicationId',
      sql<number>`count(*) filter (where status = 'taken' and not as_needed)`.as('taken'),
      sql<number>`count(*) filter (where status = 'taken' and as_needed)`.as('takenAsNeeded'),
      sql<number>`count(*) filter (where status = 'missed')`.as('missed'),
      sql<number>`count(*) filter (where status = 'skipped')`.as('skipped'),
    ])
    .groupBy('medicationId');
}

/** The doses that stand outside adherence: skipped, or taken as needed. */
export function dosesApart(db: Database, scope: Scope) {
  const sameKind = ['name', 'doseText', 'status', 'skipReason'] as const;
  return dosesIn(db, scope)
    .where((eb) => eb.or([eb('status', '=', 'skipped'), eb('asNeeded', '=', true)]))
    .select(sameKind)
    .select(sql<string[]>`json_agg(local_date order by local_date)`.as('dates'))
    .groupBy(sameKind)
    .orderBy('name')
    .orderBy((eb) => eb.fn.min('localDate'))
    .execute();
}
