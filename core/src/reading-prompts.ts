import { z } from 'zod';

import { id, sentId, wallTimes } from './fields.ts';

export const MAX_PROMPTS_A_DAY = 6;

/** For each type of reading, the times of day at which the relative's phone asks for one. */
export const readingPromptsInputSchema = z.object({
  relativeId: id,
  glucose: wallTimes(MAX_PROMPTS_A_DAY),
  bloodPressure: wallTimes(MAX_PROMPTS_A_DAY),
});

export const readingPromptsSchema = z.object({
  relativeId: sentId,
  glucose: z.array(z.string()),
  bloodPressure: z.array(z.string()),
});
export type ReadingPrompts = z.output<typeof readingPromptsSchema>;
