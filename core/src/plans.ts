import { z } from 'zod';

import { plannedDoseSchema } from './doses.ts';
import { HOUR } from './durations.ts';
import { sentDate, sentId, sentInstant } from './fields.ts';
import { glucoseUnit, readingType } from './readings.ts';

/** How long the relative is asked for a reading before the question goes away. */
export const PROMPT_LASTS = HOUR;

const plannedAppointmentSchema = z.object({
  id: sentId,
  title: z.string(),
  place: z.string().nullable(),
  localDate: sentDate,
  localTime: z.string(),
  remindAt: sentInstant.describe('The evening before.'),
  endAt: sentInstant,
});
export type PlannedAppointment = z.output<typeof plannedAppointmentSchema>;

const plannedPromptSchema = z.object({ type: readingType, at: sentInstant });
export type PlannedPrompt = z.output<typeof plannedPromptSchema>;

/** All that the relative's phone needs to open, ring and confirm with no network. */
export const planSchema = z.object({
  version: z.number(),
  madeAt: sentInstant,
  until: sentInstant.describe('It says nothing of the time after this.'),
  relativeId: sentId,
  displayName: z.string(),
  caregiverName: z.string().describe('Whom the relative is told to call.'),
  speaksDoses: z.boolean(),
  glucoseUnit,
  healthRecordOpenedAt: sentInstant.nullable().describe('Changes when health data is deleted.'),
  utcOffsetMin: z.number().describe("How far the relative's clocks are ahead of UTC."),
  clockChange: z.object({ at: sentInstant, utcOffsetMin: z.number() }).nullable(),
  doses: z.array(plannedDoseSchema).describe('Earliest first, as are the other lists.'),
  appointments: z.array(plannedAppointmentSchema),
  readingPrompts: z.array(plannedPromptSchema),
});
export type Plan = z.output<typeof planSchema>;

export const heldPlanSchema = z.object({
  heldVersion: z.coerce
    .number()
    .int()
    .optional()
    .describe('If the plan still has this version, the answer is 204.'),
});
