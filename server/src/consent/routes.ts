import { consentInputSchema, consentSchema } from '@companion/core/accounts';

import { caregiverOf } from '../access.ts';
import { checkPassword } from '../accounts/check-password.ts';
import type { App } from '../app.ts';
import { signedOut } from '../callers.ts';
import type { Services } from '../services.ts';
import { declineConsent, grantConsent, withdrawConsent } from './answers.ts';

export function consentRoutes(app: App, services: Services): void {
  app.put(
    '/consent',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: 'Give, decline or withdraw consent to storing health data',
        description:
          "Withdrawing needs the password. It deletes the health data of the caregiver's own relatives and ends all sharing.",
        body: consentInputSchema,
        response: { 200: consentSchema },
      },
    },
    async (request) => {
      const caregiver = caregiverOf(request);
      const { healthDataGranted, textVersion, password } = request.body;

      if (healthDataGranted) {
        await grantConsent(services, caregiver, textVersion);
      } else if (caregiver.consents) {
        await checkPassword(services, caregiver, password);
        await withdrawConsent(services, caregiver);
      } else {
        await declineConsent(services, caregiver, textVersion);
      }

      return services.db
        .selectFrom('consents')
        .selectAll()
        .where('caregiverId', '=', caregiver.id)
        .executeTakeFirstOrThrow(signedOut);
    },
  );
}
