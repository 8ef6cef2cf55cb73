import {
  acknowledgementSchema,
  NOTICES_AT_ONCE,
  noticeSchema,
  pushRegistrationSchema,
} from '@companion/core/notices';
import { sql } from 'kysely';
import { z } from 'zod';

import { callerOf, caregiverOf } from '../access.ts';
import type { App } from '../app.ts';
import type { Caller } from '../callers.ts';
import { isAmong } from '../database/is-among.ts';
import { liveRoutes } from '../live/routes.ts';
import type { Services } from '../services.ts';
import { describeNotice } from './describe-notice.ts';
import { selectNoticeFacts } from './notice-facts.ts';
import { registerForPushes } from './register-for-pushes.ts';

function isFor({ kind, id }: Caller) {
  const recipient = kind === 'phone' ? 'notices.deviceId' : 'notices.caregiverId';
  return sql<boolean>`${sql.ref(recipient)} = ${id}`;
}

export async function noticeRoutes(app: App, services: Services): Promise<void> {
  const { db, clock } = services;
  await liveRoutes(app, services);

  app.get(
    '/notices',
    {
      config: { access: 'consentingOrPhone' },
      schema: {
        summary: `The newest ${NOTICES_AT_ONCE} notices not yet acknowledged, oldest first`,
        response: { 200: noticeSchema.array() },
      },
    },
    async (request) => {
      const newestFirst = await selectNoticeFacts(db)
        .where(isFor(callerOf(request)))
        .where('acknowledgedAt', 'is', null)
        // A reminder of a dose that was answered would invite a second one.
        .where((eb) => eb('notices.type', '<>', 'dose_due').or('doses.status', '=', 'pending'))
        .orderBy('notices.createdAt', 'desc')
        .orderBy('doses.scheduledAt', 'desc')
        .orderBy('notices.id', 'desc')
        .limit(NOTICES_AT_ONCE)
        .execute();
      return newestFirst.reverse().map((facts) => describeNotice(facts, clock.now()));
    },
  );

  app.post(
    '/notices/acknowledge',
    {
      config: { access: 'consentingOrPhone' },
      schema: {
        summary: "Mark notices as seen. Ids that aren't the caller's are ignored",
        body: acknowledgementSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await db
        .updateTable('notices')
        .set({ acknowledgedAt: clock.now() })
        .where(isAmong('id', request.body.ids))
        .where(isFor(callerOf(request)))
        .where('acknowledgedAt', 'is', null)
        .execute();
      return reply.status(204).send();
    },
  );

  app.put(
    '/push-registration',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: "Say where this phone's pushes go, and how their text is written",
        body: pushRegistrationSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await registerForPushes(services, caregiverOf(request), request.body);
      return reply.status(204).send();
    },
  );
}
