import type { Summary } from '@companion/core/summary';

import type { RelativeRow } from '../access.ts';
import type { Database } from '../database/database.ts';
import { readingsBetween } from '../readings/find-readings.ts';
import type { Scope } from './scope.ts';
import { dosesApart } from './select-doses.ts';
import { summarizeMedications } from './summarize-medications.ts';
import { summarizeReadings } from './summarize-readings.ts';

export async function summarize(
  db: Database,
  relative: RelativeRow,
  scope: Scope,
): Promise<Summary> {
  const [medications, apart, holds, readings, appointments] = await Promise.all([
    summarizeMedications(db, scope),
    dosesApart(db, scope),
    selectHolds(db, scope),
    readingsBetween(db, relative, scope),
    selectComingAppointments(db, scope),
  ]);

  return {
    displayName: relative.displayName,
    timeZone: relative.timeZone,
    glucoseUnit: relative.glucoseUnit,
    from: scope.from,
    to: scope.to,
    preparedAt: scope.now,
    ...medications,
    holds,
    skipped: apart.filter(({ status }) => status === 'skipped'),
    asNeeded: apart.filter(({ status }) => status === 'taken'),
    ...summarizeReadings(readings, scope),
    appointments,
  };
}

/** One that is still on is always listed, since it bears on the current medications. */
function selectHolds(db: Database, { relativeId, startsAt, endsAt }: Scope) {
  return db
    .selectFrom('holds')
    .select(['startedAt', 'endedAt'])
    .where('relativeId', '=', relativeId)
    .where((eb) =>
      eb.or([
        eb('endedAt', 'is', null),
        eb('endedAt', '>', startsAt).and('startedAt', '<', endsAt),
      ]),
    )
    .orderBy('startedAt')
    .execute();
}

function selectComingAppointments(db: Database, { relativeId, now }: Scope) {
  return db
    .selectFrom('appointments')
    .select(['id', 'relativeId', 'title', 'place', 'startAt', 'durationMin'])
    .where('relativeId', '=', relativeId)
    .where('startAt', '>=', now)
    .orderBy('startAt')
    .execute();
}
