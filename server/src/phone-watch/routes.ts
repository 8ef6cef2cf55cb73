import { isDeepStrictEqual } from 'node:util';

import { byRelative } from '@companion/core/fields';
import { phoneReportSchema, phoneStatusSchema } from '@companion/core/phone-reports';
import { z } from 'zod';

import { caregiverOf, phoneOf, reachRelative } from '../access.ts';
import type { App } from '../app.ts';
import type { Services } from '../services.ts';
import { phoneStatusOf } from './phone-status.ts';
import { saveReport } from './save-report.ts';

export function phoneWatchRoutes(app: App, { db, clock, announcer }: Services): void {
  app.put(
    '/phone/report',
    {
      config: { access: 'phone' },
      schema: {
        summary: "Say that the relative's phone is alive, and whether it can ring",
        body: phoneReportSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const phone = phoneOf(request);
      const now = clock.now();
      const before = await phoneStatusOf(db, phone.relativeId, now);
      await db.transaction().execute((trx) => saveReport(trx, phone, request.body, now));
      const after = await phoneStatusOf(db, phone.relativeId, now);
      if (!isDeepStrictEqual(before.concerns, after.concerns)) announcer.changed(phone.relativeId);
      return reply.status(204).send();
    },
  );

  app.get(
    '/phone-status',
    {
      config: { access: 'consenting' },
      schema: {
        summary: "When the relative's phone was last heard from, and what is wrong with it",
        querystring: byRelative,
        response: { 200: phoneStatusSchema },
      },
    },
    async (request) => {
      const relative = await reachRelative(db, caregiverOf(request), request.query.relativeId);
      return phoneStatusOf(db, relative.id, clock.now());
    },
  );
}
