import { heldPlanSchema, planSchema } from '@companion/core/plans';
import compress from '@fastify/compress';
import { z } from 'zod';

import { phoneOf } from '../access.ts';
import type { App } from '../app.ts';
import type { Services } from '../services.ts';
import { makePlan, planVersionOf } from './make-plan.ts';

export async function planRoutes(app: App, services: Services): Promise<void> {
  // A month of doses repeats itself, so this answer alone is worth compressing.
  await app.register(async (compressed: App) => {
    await compressed.register(compress, { encodings: ['gzip'], globalDecompression: false });
    planRoute(compressed, services);
  });
}

function planRoute(app: App, { db, clock }: Services): void {
  app.get(
    '/phone/plan',
    {
      config: { access: 'phone' },
      schema: {
        summary: "Give the relative's phone its plan, from a day back to 30 days ahead",
        querystring: heldPlanSchema,
        response: { 200: planSchema, 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const { relativeId } = phoneOf(request);
      const { heldVersion } = request.query;
      if (heldVersion !== undefined && heldVersion === (await planVersionOf(db, relativeId))) {
        return reply.status(204).send();
      }
      return makePlan(db, relativeId, clock.now());
    },
  );
}
