import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@companion/core/durations';
import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Agent } from 'undici';
import { z } from 'zod';

import type { Config } from '../config.ts';
import type { Log } from '../log.ts';
import { toExpoMessage } from './expo-messages.ts';
import type { Push, PushSender, SendResult } from './push-sender.ts';

const MESSAGES_A_SECOND = 600;

/** Expo refuses a whole request if anyone has registered a token of another app. */
const mixedAppsError = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.string().array()),
});

/** One push to one phone. */
interface Letter {
  push: Push;
  token: string;
  ticket?: ExpoPushTicket;
}

interface Timing {
  timeout?: number;
  wait?: (milliseconds: number) => Promise<unknown>;
}

export function createExpoPushSender(
  config: Config,
  log: Log,
  { timeout = 8 * SECOND, wait = sleep }: Timing = {},
): PushSender {
  const expo = new Expo({
    accessToken: config.EXPO_ACCESS_TOKEN,
    httpAgent: new Agent({
      connectTimeout: timeout,
      headersTimeout: timeout,
      bodyTimeout: timeout,
    }),
  });

  /** Never rejects: a letter that didn't get through comes back without a ticket. */
  async function post(letters: Letter[]): Promise<Letter[]> {
    try {
      const messages = letters.map(({ push, token }) => toExpoMessage(push, token));
      const tickets = await expo.sendPushNotificationsAsync(messages);
      logRefusals(log, tickets);
      return letters.map((letter, place) => ({ ...letter, ticket: tickets[place] }));
    } catch (error) {
      const byApp = splitByApp(letters, error);
      if (byApp.length > 1) return (await Promise.all(byApp.map(post))).flat();
      log.error({ err: error, count: letters.length }, 'The push service took no pushes');
      return letters;
    }
  }

  return {
    async send(pushes) {
      const unsent = pushes.flatMap((push) => push.tokens.map((token) => ({ push, token })));
      const requests: Promise<Letter[]>[] = [];
      while (unsent.length > 0) {
        const letters = unsent.splice(0, Expo.pushNotificationChunkSizeLimit);
        requests.push(post(letters));
        await wait(Math.ceil((letters.length * SECOND) / MESSAGES_A_SECOND));
      }
      return resultOf((await Promise.all(requests)).flat());
    },

    async findDeadTokens(tickets) {
      const receipts: Record<string, ExpoPushReceipt> = {};
      for (const ids of expo.chunkPushNotificationReceiptIds(tickets.map(({ id }) => id))) {
        Object.assign(receipts, await expo.getPushNotificationReceiptsAsync(ids));
      }
      logRefusals(log, Object.values(receipts));
      return tickets.filter(({ id }) => saysTokenIsDead(receipts[id])).map(({ token }) => token);
    },
  };
}

function splitByApp(letters: Letter[], error: unknown): Letter[][] {
  const tokensByApp = Object.values(mixedAppsError.safeParse(error).data?.details ?? {});
  const appOf = ({ token }: Letter) => tokensByApp.find((tokens) => tokens.includes(token));
  return [...Map.groupBy(letters, appOf).values()];
}

function resultOf(letters: Letter[]): SendResult {
  const result: SendResult = { failed: [], tickets: [], deadTokens: [] };
  for (const { push, token, ticket } of letters) {
    if (ticket?.status === 'ok') result.tickets.push({ id: ticket.id, token });
    else if (saysTokenIsDead(ticket)) result.deadTokens.push(token);
    else result.failed.push(push);
  }
  return result;
}

function saysTokenIsDead(answer: ExpoPushReceipt | undefined): boolean {
  return answer?.status === 'error' && answer.details?.error === 'DeviceNotRegistered';
}

/** Only the reasons' names: Expo's messages quote the token. */
function logRefusals(log: Log, answers: ExpoPushReceipt[]): void {
  const refusals = answers.filter((answer) => answer.status === 'error');
  const reasons = [...new Set(refusals.map(({ details }) => details?.error))];
  if (refusals.length > 0) log.warn({ reasons, count: refusals.length }, 'Pushes were refused');
}
