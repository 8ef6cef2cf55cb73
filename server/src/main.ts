import { systemClock } from './clock.ts';
import { readConfig } from './config.ts';
import { createLog } from './log.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { createExpoPushSender } from './notices/expo-push-sender.ts';
import { start } from './start.ts';
import { exitPlainly } from './startup-error.ts';

try {
  const config = readConfig();
  const log = createLog(config);
  await start({
    config,
    log,
    clock: systemClock,
    pushSender: createExpoPushSender(config, log),
    mailer: createSmtpMailer(config),
  });
} catch (error) {
  exitPlainly(error);
}
