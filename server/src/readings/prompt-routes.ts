import { byRelative } from '@companion/core/fields';
import {
  type ReadingPrompts,
  readingPromptsInputSchema,
  readingPromptsSchema,
} from '@companion/core/reading-prompts';
import { readingType } from '@companion/core/readings';

import { caregiverOf, reachRelative } from '../access.ts';
import type { App } from '../app.ts';
import type { Database } from '../database/database.ts';
import { changePlan } from '../plans/change-plan.ts';
import type { Services } from '../services.ts';

export function readingPromptRoutes(app: App, services: Services): void {
  const { db } = services;

  app.get(
    '/reading-prompts',
    {
      config: { access: 'consenting' },
      schema: {
        summary: "Read the times at which the relative's phone asks for readings",
        querystring: byRelative,
        response: { 200: readingPromptsSchema },
      },
    },
    async (request) => {
      const relative = await reachRelative(db, caregiverOf(request), request.query.relativeId);
      return promptsOf(db, relative.id);
    },
  );

  app.put(
    '/reading-prompts',
    {
      config: { access: 'consenting' },
      schema: {
        summary: "Set the times at which the relative's phone asks for readings",
        body: readingPromptsInputSchema,
        response: { 200: readingPromptsSchema },
      },
    },
    async (request) => {
      const prompts = request.body;
      await changePlan(services, caregiverOf(request), prompts.relativeId, ({ db }) =>
        replacePrompts(db, prompts),
      );
      return prompts;
    },
  );
}

async function promptsOf(db: Database, relativeId: string): Promise<ReadingPrompts> {
  const rows = await db
    .selectFrom('readingPrompts')
    .select(['type', 'localTime'])
    .where('relativeId', '=', relativeId)
    .orderBy('localTime')
    .execute();
  const prompts: ReadingPrompts = { relativeId, glucose: [], bloodPressure: [] };
  for (const { type, localTime } of rows) prompts[type].push(localTime);
  return prompts;
}

async function replacePrompts(db: Database, { relativeId, ...times }: ReadingPrompts) {
  const rows = readingType.options.flatMap((type) =>
    times[type].map((localTime) => ({ relativeId, type, localTime })),
  );
  await db.deleteFrom('readingPrompts').where('relativeId', '=', relativeId).execute();
  if (rows.length > 0) await db.insertInto('readingPrompts').values(rows).execute();
}
