import { byId } from '@companion/core/fields';
import {
  relativeChangesSchema,
  relativeInputSchema,
  relativeSchema,
  savedRelativeSchema,
} from '@companion/core/relatives';
import { z } from 'zod';

import { caregiverOf } from '../access.ts';
import type { App } from '../app.ts';
import type { Services } from '../services.ts';
import { addRelative } from './add-relative.ts';
import { editRelative } from './edit-relative.ts';
import { relativesOf } from './select-relatives.ts';

// A relative's details are not health data, so they need no consent.
const config = { access: 'caregiver' } as const;

export function relativeRoutes(app: App, services: Services): void {
  app.get(
    '/relatives',
    {
      config,
      schema: {
        summary: 'List the relatives whom this caregiver looks after',
        response: { 200: z.array(relativeSchema) },
      },
    },
    (request) => relativesOf(services.db, caregiverOf(request).id).execute(),
  );

  app.post(
    '/relatives',
    {
      config,
      schema: {
        summary: 'Add a relative',
        body: relativeInputSchema,
        response: { 201: relativeSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await addRelative(services, caregiverOf(request), request.body)),
  );

  app.put(
    '/relatives/:id',
    {
      config,
      schema: {
        summary: "Change a relative's details",
        description:
          'A field that is left out keeps its value. A new time zone moves the coming doses.',
        params: byId,
        body: relativeChangesSchema,
        response: { 200: savedRelativeSchema },
      },
    },
    (request) => editRelative(services, caregiverOf(request), request.params.id, request.body),
  );
}
