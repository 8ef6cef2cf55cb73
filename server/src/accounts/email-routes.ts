import { accountSchema, emailConfirmationSchema } from '@companion/core/accounts';
import { z } from 'zod';

import { caregiverOf } from '../access.ts';
import type { App } from '../app.ts';
import { networkOf } from '../guessing/network-of.ts';
import type { Services } from '../services.ts';
import { confirmEmail, queueConfirmation } from './confirm-email.ts';
import { readAccount } from './read-account.ts';

export function emailRoutes(app: App, services: Services): void {
  app.post(
    '/account/email/code',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: 'Mail a new code for confirming the address',
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const account = await readAccount(services.db, caregiverOf(request).id);
      await queueConfirmation(services, account, networkOf(request));
      services.jobs.start('sendMail');
      return reply.status(204).send();
    },
  );

  app.post(
    '/account/email/confirm',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: 'Confirm the address with a mailed code',
        body: emailConfirmationSchema,
        response: { 200: accountSchema },
      },
    },
    async (request) => {
      const account = await readAccount(services.db, caregiverOf(request).id);
      await confirmEmail(services, account, request.body.code);
      return { ...account, emailConfirmed: true };
    },
  );
}
