import { accountSchema, registrationSchema, tokenSchema } from '@companion/core/accounts';
import { hash } from '@node-rs/argon2';

import { caregiverOf } from '../access.ts';
import type { App } from '../app.ts';
import type { Services } from '../services.ts';
import { openSession } from './sessions.ts';

export function accountRoutes(app: App, { db, clock }: Services): void {
  app.post(
    '/auth/register',
    {
      config: { access: 'anyone' },
      schema: { body: registrationSchema, response: { 201: tokenSchema } },
    },
    async (request, reply) => {
      const { password, ...contact } = request.body;
      const { id } = await db
        .insertInto('caregivers')
        .values({ ...contact, passwordHash: await hash(password), createdAt: clock.now() })
        .returning('id')
        .executeTakeFirstOrThrow();
      return reply.status(201).send({ token: await openSession(db, id, clock.now()) });
    },
  );

  app.get(
    '/account',
    { config: { access: 'caregiver' }, schema: { response: { 200: accountSchema } } },
    async (request) => {
      const { id } = caregiverOf(request);
      const account = await db
        .selectFrom('caregivers')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      const consent = await db
        .selectFrom('consents')
        .selectAll()
        .where('caregiverId', '=', id)
        .executeTakeFirst();
      return { ...account, consent: consent ?? null };
    },
  );
}
