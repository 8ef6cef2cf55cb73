import { passwordCheckSchema, tokenSchema } from '@companion/core/accounts';
import {
  authenticatorCodeSchema,
  authenticatorSchema,
  challengeAnswerSchema,
  recoveryCodesSchema,
} from '@companion/core/two-factor';
import { z } from 'zod';

import { caregiverOf } from '../../access.ts';
import type { App } from '../../app.ts';
import type { Services } from '../../services.ts';
import { checkPassword } from '../check-password.ts';
import { answerChallenge } from './challenges.ts';
import { beginSetUp, finishSetUp, renewRecoveryCodes } from './set-up.ts';

export function twoFactorRoutes(app: App, services: Services): void {
  app.post(
    '/auth/totp',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Finish signing in with an authenticator or recovery code',
        body: challengeAnswerSchema,
        response: { 200: tokenSchema },
      },
    },
    async (request) => ({ token: await answerChallenge(services, request.body) }),
  );

  app.post(
    '/account/totp',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: 'Begin setting up an authenticator',
        body: passwordCheckSchema,
        response: { 200: authenticatorSchema },
      },
    },
    async (request) => {
      const caregiver = caregiverOf(request);
      await checkPassword(services, caregiver, request.body.password);
      return beginSetUp(services, caregiver.id);
    },
  );

  app.post(
    '/account/totp/confirm',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: 'Turn the second factor on with a first code',
        body: authenticatorCodeSchema,
        response: { 200: recoveryCodesSchema },
      },
    },
    async (request) => ({
      recoveryCodes: await finishSetUp(services, caregiverOf(request).id, request.body.code),
    }),
  );

  app.post(
    '/account/totp/recovery-codes',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: 'Replace the recovery codes',
        body: passwordCheckSchema,
        response: { 200: recoveryCodesSchema },
      },
    },
    async (request) => {
      const caregiver = caregiverOf(request);
      await checkPassword(services, caregiver, request.body.password);
      return { recoveryCodes: await renewRecoveryCodes(services, caregiver) };
    },
  );

  app.delete(
    '/account/totp',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: 'Turn the second factor off',
        body: passwordCheckSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const caregiver = caregiverOf(request);
      await checkPassword(services, caregiver, request.body.password);
      await services.db
        .deleteFrom('authenticators')
        .where('caregiverId', '=', caregiver.id)
        .execute();
      return reply.status(204).send();
    },
  );
}
