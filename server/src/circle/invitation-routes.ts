import { byId, byRelative } from '@companion/core/fields';
import { enteredCodeSchema, issuedCodeSchema } from '@companion/core/link-codes';
import { relativeSchema } from '@companion/core/relatives';
import { z } from 'zod';

import { caregiverOf } from '../access.ts';
import type { App } from '../app.ts';
import { networkOf } from '../guessing/network-of.ts';
import type { Services } from '../services.ts';
import { cancelInvitations, invite, join } from './invitations.ts';

const config = { access: 'consenting' } as const;

export function invitationRoutes(app: App, services: Services): void {
  app.post(
    '/invitations',
    {
      config,
      schema: {
        summary: "Invite a caregiver to a relative's care circle",
        body: byRelative,
        response: { 201: issuedCodeSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await invite(services, caregiverOf(request), request.body.relativeId)),
  );

  app.post(
    '/invitations/redeem',
    {
      config,
      schema: {
        summary: 'Join a care circle',
        body: enteredCodeSchema,
        response: { 200: relativeSchema },
      },
    },
    (request) => join(services, caregiverOf(request), request.body.code, networkOf(request)),
  );

  app.delete(
    '/relatives/:id/invitations',
    {
      config,
      schema: {
        summary: 'Cancel the open invitations to a care circle',
        params: byId,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await cancelInvitations(services, caregiverOf(request), request.params.id);
      return reply.status(204).send();
    },
  );
}
