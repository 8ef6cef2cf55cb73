import {
  admissionSchema,
  credentialsSchema,
  passwordResetSchema,
  registrationSchema,
  resetRequestSchema,
  tokenSchema,
} from '@companion/core/accounts';
import { z } from 'zod';

import { caregiverOf } from '../access.ts';
import type { App } from '../app.ts';
import { networkOf } from '../guessing/network-of.ts';
import type { Services } from '../services.ts';
import { register } from './register.ts';
import { requestReset, resetPassword } from './reset-password.ts';
import { signIn } from './sign-in.ts';
import { signOut } from './sign-out.ts';

export function signInRoutes(app: App, services: Services): void {
  app.post(
    '/auth/register',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Create an account and sign in',
        body: registrationSchema,
        response: { 201: tokenSchema },
      },
    },
    async (request, reply) => {
      const token = await register(services, request.body, networkOf(request));
      return reply.status(201).send({ token });
    },
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Sign in, or get a challenge when the second factor is on',
        body: credentialsSchema,
        response: { 200: admissionSchema },
      },
    },
    (request) => signIn(services, request.body, networkOf(request)),
  );

  app.post(
    '/auth/logout',
    {
      config: { access: 'caregiver' },
      schema: { summary: 'End this session and its pushes', response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await signOut(services, caregiverOf(request));
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/password-reset',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Mail a reset code, if this is the confirmed address of an account',
        body: resetRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await requestReset(services, request.body.email, networkOf(request));
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/password-reset/confirm',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Set a new password with a mailed code. It waits for the second factor, if on',
        body: passwordResetSchema,
        response: { 200: admissionSchema },
      },
    },
    (request) => resetPassword(services, request.body),
  );
}
