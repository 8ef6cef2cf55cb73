import { passwordCheckSchema } from '@companion/core/accounts';
import { healthDataDeletionSchema, ownedCircleSchema } from '@companion/core/deletion';
import { byId } from '@companion/core/fields';
import { z } from 'zod';

import { caregiverOf } from '../access.ts';
import { checkPassword } from '../accounts/check-password.ts';
import type { App } from '../app.ts';
import type { Services } from '../services.ts';
import { deleteAccount } from './delete-account.ts';
import { deleteHealthData } from './delete-health-data.ts';
import { ownedCircles } from './owned-circles.ts';
import { removeRelative } from './remove-relative.ts';

// Deleting never needs consent.
const config = { access: 'caregiver' } as const;
const response = { 204: z.undefined() };

export function deletionRoutes(app: App, services: Services): void {
  app.get(
    '/account/owned-circles',
    {
      config,
      schema: {
        summary: 'List whose data this caregiver can delete, and who else would lose it',
        response: { 200: z.array(ownedCircleSchema) },
      },
    },
    (request) => ownedCircles(services.db, caregiverOf(request).id),
  );

  app.delete(
    '/health-data',
    {
      config,
      schema: {
        summary: "Delete a relative's health data",
        body: healthDataDeletionSchema,
        response,
      },
    },
    async (request, reply) => {
      const caregiver = caregiverOf(request);
      await checkPassword(services, caregiver, request.body.password);
      await deleteHealthData(services, caregiver, request.body.relativeId);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/relatives/:id',
    {
      config,
      schema: {
        summary: 'Remove a relative, with their health data, circle and phone',
        params: byId,
        body: passwordCheckSchema,
        response,
      },
    },
    async (request, reply) => {
      const caregiver = caregiverOf(request);
      await checkPassword(services, caregiver, request.body.password);
      await removeRelative(services, caregiver, request.params.id);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/account',
    {
      config,
      schema: {
        summary: 'Delete the account, with every relative that it owns',
        body: passwordCheckSchema,
        response,
      },
    },
    async (request, reply) => {
      const caregiver = caregiverOf(request);
      await checkPassword(services, caregiver, request.body.password);
      await deleteAccount(services, caregiver);
      return reply.status(204).send();
    },
  );
}
