import { z } from 'zod';

import { language, optionalText, sentDate, sentId, sentInstant, timeZone } from './fields.ts';

/** Android freezes a channel's settings when it is made, so a change of sound needs a new id. */
export const CHANNELS = { reminders: 'reminders-1', alerts: 'alerts-1', updates: 'updates-1' };

export const noticeType = z.enum([
  'dose_taken',
  'dose_missed',
  'dose_due',
  'taken_off_plan',
  'refill_due',
  'phone_silent',
]);
export type NoticeType = z.output<typeof noticeType>;

export const noticeSchema = z.object({
  id: z.number(),
  title: z.string(),
  body: z.string(),
  data: z.object({
    type: noticeType,
    relativeId: sentId,
    doseId: sentId.nullable(),
    scheduledAt: sentInstant.nullable(),
    localDate: sentDate.nullable().describe("The relative's date of that dose."),
  }),
  createdAt: sentInstant,
  isNews: z.boolean().describe('False if the recipient did it or muted it, or it no longer holds.'),
});
export type Notice = z.output<typeof noticeSchema>;

export const NOTICES_AT_ONCE = 500;

export const acknowledgementSchema = z.object({
  ids: z.int().positive().array().max(NOTICES_AT_ONCE),
});

export const pushRegistrationSchema = z.object({
  token: optionalText(200).describe('Null keeps the token that was last registered.'),
  language,
  // A zone that the server doesn't know must not cost a caregiver their alerts.
  timeZone: optionalText(64).transform((name) => timeZone.safeParse(name).data ?? null),
  twelveHourClock: z.boolean().default(false),
});
export type PushRegistration = z.output<typeof pushRegistrationSchema>;
