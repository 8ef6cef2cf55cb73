import { z } from 'zod';

import { instant, language, optionalText, sentInstant } from './fields.ts';

/** What the relative's phone says of itself at the end of each sync. */
export const phoneReportSchema = z.object({
  planVersion: z.int32().min(0).describe('Of the plan that it holds and has set reminders for.'),
  remindersAllowed: z.boolean(),
  exactAlarmsAllowed: z.boolean(),
  remindersUntil: instant.nullable().describe('The last dose time that has a reminder of its own.'),
  clock: instant.describe('The time by its own clock.'),
  utcOffsetMin: z.int().min(-1080).max(1080),
  language,
  pushToken: optionalText(200).describe('Null keeps the token that was last reported.'),
});
export type PhoneReport = z.output<typeof phoneReportSchema>;

/** What can keep a reminder from ringing, the gravest first. */
export const phoneConcern = z.enum([
  'not_linked',
  'silent',
  'old_plan',
  'reminders_off',
  'clock_off',
  'reminders_late',
  'zone_off',
]);
export type PhoneConcern = z.output<typeof phoneConcern>;

export const phoneStatusSchema = z.object({
  lastHeardAt: sentInstant.nullable().describe('Null while no phone is linked.'),
  concerns: phoneConcern.array().describe('The gravest first. Empty when all is well.'),
});
export type PhoneStatus = z.output<typeof phoneStatusSchema>;
