import { clearOldAccountRows } from '../accounts/clear-old-rows.ts';
import { clearOldCodes } from '../linking/clear-old-codes.ts';
import { sendMail } from '../mail/send-mail.ts';
import { checkReceipts } from '../notices/check-receipts.ts';
import { clearOldNotices } from '../notices/clear-old-notices.ts';
import { sendPushes } from '../notices/send-pushes.ts';
import { runMinute } from './minute.ts';

const EVERY_MINUTE = '* * * * *';
const HOURLY = '37 * * * *';

/**
 * No job has a payload: each finds its work in the tables. So the queue never holds anyone's data,
 * and what a crashed job left undone is done by the next run.
 */
export const jobs = {
  minute: { run: runMinute, cron: EVERY_MINUTE },
  sendPushes: { run: sendPushes, cron: EVERY_MINUTE },
  sendMail: { run: sendMail, cron: EVERY_MINUTE },
  checkReceipts: { run: checkReceipts, cron: '*/5 * * * *' },
  clearOldNotices: { run: clearOldNotices, cron: HOURLY },
  clearOldCodes: { run: clearOldCodes, cron: HOURLY },
  clearOldAccountRows: { run: clearOldAccountRows, cron: HOURLY },
};

/** The jobs that shouldn't wait for their next turn when there is work for them. */
export const URGENT_JOBS = ['minute', 'sendPushes', 'sendMail'] as const;
export type UrgentJob = (typeof URGENT_JOBS)[number];

export interface JobQueue {
  /** Never waits or throws. */
  start(name: UrgentJob): void;
}
