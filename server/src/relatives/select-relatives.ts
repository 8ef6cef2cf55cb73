import type { Relative } from '@companion/core/relatives';
import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { notFound } from '../refusal.ts';

/** The relatives in whose circles this caregiver is, as that caregiver sees them. */
export function relativesOf(db: Database, caregiverId: string) {
  return db
    .selectFrom('circleMembers')
    .innerJoin('relatives', 'relatives.id', 'circleMembers.relativeId')
    .leftJoin('healthRecords', 'healthRecords.relativeId', 'relatives.id')
    .leftJoin('holds', (join) =>
      join.onRef('holds.relativeId', '=', 'relatives.id').on('holds.endedAt', 'is', null),
    )
    .leftJoin('devices', (join) =>
      join.onRef('devices.relativeId', '=', 'relatives.id').on('devices.revokedAt', 'is', null),
    )
    .where('circleMembers.caregiverId', '=', caregiverId)
    .selectAll('relatives')
    .select([
      'mutesTaken',
      'holds.startedAt as heldSince',
      'devices.id as deviceId',
      'devices.linkedAt as phoneLinkedAt',
      'healthRecords.openedAt as healthRecordOpenedAt',
      sql<boolean>`relatives.caregiver_id = ${caregiverId}`.as('isOwner'),
    ])
    .orderBy('joinedAt')
    .orderBy('relatives.displayName');
}

export function readRelative(db: Database, caregiverId: string, id: string): Promise<Relative> {
  return relativesOf(db, caregiverId)
    .where('relatives.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}
