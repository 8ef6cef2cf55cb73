// The production server, but for its clock, which stands at the instant written in a file.
import { readFileSync } from 'node:fs';

import { readConfig } from '../../src/config.ts';
import { createLog } from '../../src/log.ts';
import { createSmtpMailer } from '../../src/mail/mailer.ts';
import { createExpoPushSender } from '../../src/notices/expo-push-sender.ts';
import { start } from '../../src/start.ts';

const config = readConfig();
const log = createLog(config);
await start({
  config,
  log,
  clock: { now: () => readFileSync(process.env.CLOCK_FILE, 'utf8') },
  pushSender: createExpoPushSender(config, log),
  mailer: createSmtpMailer(config),
});
