import type { Config } from '../config.ts';
import type { Log } from '../log.ts';
import type { PushSender } from './push-sender.ts';

export function createExpoPushSender(_config: Config, _log: Log): PushSender {
  return { send: async () => {} };
}
