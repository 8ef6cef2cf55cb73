import type { z } from 'zod';

import type { Config } from '../../src/config.ts';
import { runMinute } from '../../src/jobs/minute.ts';
import { createLog } from '../../src/log.ts';
import { buildServer } from '../../src/server.ts';
import { closeServices, openServices } from '../../src/services.ts';
import { createRecordingMailer } from '../recording-mailer.ts';
import { createRecordingPushSender } from '../recording-push-sender.ts';

export type TimeMachine = Awaited<ReturnType<typeof openTimeMachine>>;

/** Calls the API as one person, and throws if it is refused. */
export type Call = (
  method: 'GET' | 'POST' | 'PUT',
  url: string,
  body?: object,
) => Promise<{ as: <Answer>(schema: z.ZodType<Answer>) => Answer }>;

/** The real server, called in-process, on a clock that can start in the past. */
export async function openTimeMachine(config: Config, start: string) {
  let now = start;
  const services = openServices({
    config,
    clock: { now: () => now },
    log: createLog({ ...config, LOG_LEVEL: 'error' }),
    pushSender: createRecordingPushSender(),
    mailer: createRecordingMailer(),
    jobs: { start: () => undefined },
  });
  const app = await buildServer(services);

  function callWith(token?: string): Call {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    return async (method, url, body) => {
      const reply = await app.inject({ method, url, body, headers });
      if (reply.statusCode >= 400) throw new Error(`${method} ${url} was refused: ${reply.body}`);
      return { as: (schema) => schema.parse(reply.json()) };
    };
  }

  return {
    services,
    callWith,
    async advanceTo(moment: string) {
      now = moment;
      await runMinute(services);
    },
    async close() {
      await app.close();
      await closeServices(services);
    },
  };
}
