import { byId, byRelative } from '@companion/core/fields';
import {
  deviceTokenSchema,
  enteredCodeSchema,
  issuedCodeSchema,
  redemptionSchema,
} from '@companion/core/link-codes';
import { z } from 'zod';

import { caregiverOf, phoneOf } from '../access.ts';
import type { App } from '../app.ts';
import { networkOf } from '../guessing/network-of.ts';
import type { Services } from '../services.ts';
import { issueLinkCode, linkPhone } from './link-phone.ts';
import { sharedLinkRoutes } from './shared-link-routes.ts';
import { issueUnlinkCode, unlinkFromAfar, unlinkWithCode } from './unlink-phone.ts';

export function linkingRoutes(app: App, services: Services): void {
  linkRoutes(app, services);
  unlinkRoutes(app, services);
  sharedLinkRoutes(app);
}

function linkRoutes(app: App, services: Services): void {
  app.post(
    '/link-codes',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: "Issue a code that links a relative's phone, and void the one before",
        body: byRelative,
        response: { 201: issuedCodeSchema },
      },
    },
    async (request, reply) => {
      const issued = await issueLinkCode(services, caregiverOf(request), request.body.relativeId);
      return reply.status(201).send(issued);
    },
  );

  app.post(
    '/link-codes/redeem',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Link this phone, in place of any other',
        body: redemptionSchema,
        response: { 200: deviceTokenSchema },
      },
    },
    async (request) => ({
      deviceToken: await linkPhone(services, request.body, networkOf(request)),
    }),
  );
}

function unlinkRoutes(app: App, services: Services): void {
  app.post(
    '/unlink-codes',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: "Issue a code with which the relative's phone can unlink itself",
        body: byRelative,
        response: { 201: issuedCodeSchema },
      },
    },
    async (request, reply) => {
      const issued = await issueUnlinkCode(services, caregiverOf(request), request.body.relativeId);
      return reply.status(201).send(issued);
    },
  );

  app.post(
    '/unlink-codes/redeem',
    {
      config: { access: 'phone' },
      schema: {
        summary: 'Unlink this phone',
        body: enteredCodeSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await unlinkWithCode(services, phoneOf(request), request.body.code);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/relatives/:id/phone',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: "Unlink a relative's phone",
        params: byId,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await unlinkFromAfar(services, caregiverOf(request), request.params.id);
      return reply.status(204).send();
    },
  );
}
