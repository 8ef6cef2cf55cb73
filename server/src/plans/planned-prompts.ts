import { addDays, daysBetween, localDateOf } from '@companion/core/calendar';
import { shifted } from '@companion/core/durations';
import { type PlannedPrompt, PROMPT_LASTS } from '@companion/core/plans';

import type { Database } from '../database/database.ts';
import { zonedInstant } from '../doses/zoned-instant.ts';
import type { PlanSpan } from './plan-span.ts';

export async function plannedPrompts(
  db: Database,
  { relativeId, timeZone, madeAt, until }: PlanSpan,
): Promise<PlannedPrompt[]> {
  const daily = await db
    .selectFrom('readingPrompts')
    .select(['type', 'localTime'])
    .where('relativeId', '=', relativeId)
    .orderBy('localTime')
    .orderBy('type')
    .execute();

  const from = shifted(madeAt, -PROMPT_LASTS);
  const firstDate = localDateOf(from, timeZone);
  const length = daysBetween(firstDate, localDateOf(until, timeZone)) + 1;
  const promptsOn = (date: string) =>
    daily.map(({ type, localTime }) => ({ type, at: zonedInstant(date, localTime, timeZone) }));

  return Array.from({ length }, (_, day) => addDays(firstDate, day))
    .flatMap(promptsOn)
    .filter(({ at }) => from < at && at < until);
}
