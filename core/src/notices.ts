import { z } from 'zod';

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
