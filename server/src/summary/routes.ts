import { byRelativeAndDates } from '@companion/core/fields';
import { summarySchema } from '@companion/core/summary';

import { callerOf, reachRelative } from '../access.ts';
import type { App } from '../app.ts';
import type { Services } from '../services.ts';
import { scopeOf } from './scope.ts';
import { summarize } from './summarize.ts';

export function summaryRoutes(app: App, { db, clock }: Services): void {
  app.get(
    '/summary',
    {
      config: { access: 'consenting' },
      schema: {
        summary: "Summarise a relative's records for a doctor",
        description: 'Without both dates it covers 30 days: by default, those that end today.',
        querystring: byRelativeAndDates,
        response: { 200: summarySchema },
      },
    },
    async (request) => {
      const relative = await reachRelative(db, callerOf(request), request.query.relativeId);
      return summarize(db, relative, scopeOf(relative, request.query, clock.now()));
    },
  );
}
