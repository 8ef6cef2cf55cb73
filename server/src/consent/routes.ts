import { consentInputSchema, consentSchema } from '@companion/core/accounts';

import { caregiverOf } from '../access.ts';
import type { App } from '../app.ts';
import type { Services } from '../services.ts';
import { openHealthRecords } from './health-records.ts';

export function consentRoutes(app: App, { db, clock }: Services): void {
  app.put(
    '/consent',
    {
      config: { access: 'caregiver' },
      schema: { body: consentInputSchema, response: { 200: consentSchema } },
    },
    async (request) => {
      const { id } = caregiverOf(request);
      const { healthDataGranted, textVersion } = request.body;
      const answer = {
        healthDataGranted,
        textVersion,
        grantedAt: healthDataGranted ? clock.now() : null,
      };
      const consent = await db
        .insertInto('consents')
        .values({ caregiverId: id, ...answer })
        .onConflict((conflict) => conflict.column('caregiverId').doUpdateSet(answer))
        .returningAll()
        .executeTakeFirstOrThrow();
      await openHealthRecords(db, id, clock.now());
      return consent;
    },
  );
}
