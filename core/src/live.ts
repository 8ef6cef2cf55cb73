import { z } from 'zod';

import { SECOND } from './durations.ts';
import { sentId } from './fields.ts';
import { noticeSchema } from './notices.ts';

export const HEARTBEAT_EVERY = 25 * SECOND;

/** The server refuses a live connection by closing it with this plus an HTTP status. */
export const REFUSAL_CLOSE_CODE = 4000;

/** The first message. Without `changes`, the server sends notices and no events. */
export const greetingSchema = z.object({ token: z.string(), changes: z.boolean().default(false) });

const liveEventSchema = z.discriminatedUnion('event', [
  /** Anything may have changed: the connection is new, news was lost, or access changed. */
  z.object({ event: z.literal('catch_up') }),
  z.object({ event: z.literal('changed'), relativeId: sentId }),
  /** An app can't see the protocol's own pings. */
  z.object({ event: z.literal('heartbeat') }),
]);
export type LiveEvent = z.output<typeof liveEventSchema>;

export const liveMessageSchema = z.union([liveEventSchema, noticeSchema]);
export type LiveMessage = z.output<typeof liveMessageSchema>;
