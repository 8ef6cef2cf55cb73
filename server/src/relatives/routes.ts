import { relativeInputSchema, relativeSchema } from '@companion/core/relatives';
import { sql } from 'kysely';
import { z } from 'zod';

import { caregiverOf } from '../access.ts';
import type { App } from '../app.ts';
import { openHealthRecords } from '../consent/health-records.ts';
import type { Database } from '../database/database.ts';
import type { Services } from '../services.ts';

function relativesOf(db: Database, caregiverId: string) {
  return db
    .selectFrom('circleMembers')
    .innerJoin('relatives', 'relatives.id', 'circleMembers.relativeId')
    .leftJoin('holds', (join) =>
      join.onRef('holds.relativeId', '=', 'relatives.id').on('holds.endedAt', 'is', null),
    )
    .where('circleMembers.caregiverId', '=', caregiverId)
    .selectAll('relatives')
    .select([
      'mutesTaken',
      'holds.startedAt as heldSince',
      sql<boolean>`relatives.caregiver_id = ${caregiverId}`.as('isOwner'),
    ])
    .orderBy('joinedAt');
}

export function relativeRoutes(app: App, { db, clock }: Services): void {
  app.get(
    '/relatives',
    { config: { access: 'caregiver' }, schema: { response: { 200: z.array(relativeSchema) } } },
    (request) => relativesOf(db, caregiverOf(request).id).execute(),
  );

  app.post(
    '/relatives',
    {
      config: { access: 'caregiver' },
      schema: { body: relativeInputSchema, response: { 201: relativeSchema } },
    },
    async (request, reply) => {
      const caregiverId = caregiverOf(request).id;
      const now = clock.now();
      const relative = await db.transaction().execute(async (db) => {
        const { id } = await db
          .insertInto('relatives')
          .values({ ...request.body, caregiverId, createdAt: now })
          .returning('id')
          .executeTakeFirstOrThrow();
        await db
          .insertInto('circleMembers')
          .values({ relativeId: id, caregiverId, joinedAt: now })
          .execute();
        await openHealthRecords(db, caregiverId, now);
        return relativesOf(db, caregiverId)
          .where('relatives.id', '=', id)
          .executeTakeFirstOrThrow();
      });
      return reply.status(201).send(relative);
    },
  );
}
