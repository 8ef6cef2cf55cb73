import { alertChoicesSchema, circleSchema, handOverSchema } from '@companion/core/circle';
import { byId, id } from '@companion/core/fields';
import { relativeSchema } from '@companion/core/relatives';
import { z } from 'zod';

import { caregiverOf, reachRelative } from '../access.ts';
import { checkPassword } from '../accounts/check-password.ts';
import type { App } from '../app.ts';
import { readRelative } from '../relatives/select-relatives.ts';
import type { Services } from '../services.ts';
import { handOverCircle } from './hand-over.ts';
import { invitationRoutes } from './invitation-routes.ts';
import { readCircle } from './read-circle.ts';
import { removeMember } from './remove-member.ts';

const config = { access: 'consenting' } as const;

export function circleRoutes(app: App, services: Services): void {
  const { db } = services;
  invitationRoutes(app, services);

  app.get(
    '/relatives/:id/circle',
    {
      config,
      schema: {
        summary: 'List who looks after a relative',
        params: byId,
        response: { 200: circleSchema },
      },
    },
    async (request) => {
      const caregiver = caregiverOf(request);
      return readCircle(services, caregiver, await reachRelative(db, caregiver, request.params.id));
    },
  );

  app.delete(
    '/relatives/:id/circle/:memberId',
    {
      config,
      schema: {
        summary: 'Remove a caregiver from a care circle, or leave it',
        params: byId.extend({ memberId: id }),
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const { params } = request;
      await removeMember(services, caregiverOf(request), params.id, params.memberId);
      return reply.status(204).send();
    },
  );

  app.post(
    '/relatives/:id/hand-over',
    {
      config,
      schema: {
        summary: "Make another member the care circle's owner, and leave it",
        params: byId,
        body: handOverSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const owner = caregiverOf(request);
      // The new owner can delete everything, so this is guarded as a deletion is.
      await checkPassword(services, owner, request.body.password);
      await handOverCircle(services, owner, request.params.id, request.body.memberId);
      return reply.status(204).send();
    },
  );

  app.put(
    '/relatives/:id/alerts',
    {
      config,
      schema: {
        summary: 'Mute or unmute "Taken", for this caregiver alone',
        params: byId,
        body: alertChoicesSchema,
        response: { 200: relativeSchema },
      },
    },
    async (request) => {
      const caregiver = caregiverOf(request);
      await db
        .updateTable('circleMembers')
        .set(request.body)
        .where('relativeId', '=', request.params.id)
        .where('caregiverId', '=', caregiver.id)
        .execute();
      return readRelative(db, caregiver.id, request.params.id);
    },
  );
}
