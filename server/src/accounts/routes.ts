import { accountSchema, contactSchema, passwordChangeSchema } from '@companion/core/accounts';
import { z } from 'zod';

import { caregiverOf } from '../access.ts';
import type { App } from '../app.ts';
import { networkOf } from '../guessing/network-of.ts';
import type { Services } from '../services.ts';
import { changeContact } from './change-contact.ts';
import { changePassword } from './change-password.ts';
import { emailRoutes } from './email-routes.ts';
import { readAccount } from './read-account.ts';
import { signInRoutes } from './sign-in-routes.ts';
import { twoFactorRoutes } from './two-factor/routes.ts';

export function accountRoutes(app: App, services: Services): void {
  const { db } = services;
  signInRoutes(app, services);
  emailRoutes(app, services);
  twoFactorRoutes(app, services);

  app.get(
    '/account',
    {
      config: { access: 'caregiver' },
      schema: { summary: "The caregiver's account", response: { 200: accountSchema } },
    },
    (request) => readAccount(db, caregiverOf(request).id),
  );

  app.put(
    '/account',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: 'Change the contact information. A new address needs the password',
        body: contactSchema,
        response: { 200: accountSchema },
      },
    },
    async (request) => {
      const caregiver = caregiverOf(request);
      await changeContact(services, caregiver, request.body, networkOf(request));
      return readAccount(db, caregiver.id);
    },
  );

  app.post(
    '/account/password',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: 'Change the password, and end every other session',
        body: passwordChangeSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await changePassword(services, caregiverOf(request), request.body);
      return reply.status(204).send();
    },
  );
}
