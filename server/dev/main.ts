import { systemClock } from '../src/clock.ts';
import { readConfig } from '../src/config.ts';
import { createLog } from '../src/log.ts';
import { start } from '../src/start.ts';
import { exitPlainly } from '../src/startup-error.ts';
import { allowPreview } from './allow-preview.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { createRecordingMailer } from './recording-mailer.ts';
import { createRecordingPushSender } from './recording-push-sender.ts';
import { DEV_SETTINGS } from './settings.ts';

try {
  const config = readConfig({ ...DEV_SETTINGS, LOG_LEVEL: 'warn' });
  await createDatabaseIfMissing(config.DATABASE_URL);
  const parts = {
    config,
    log: createLog(config),
    clock: systemClock,
    pushSender: createRecordingPushSender((push) => console.log('Push:', JSON.stringify(push))),
    mailer: createRecordingMailer((mail) => console.log(`Mail to ${mail.to}: ${mail.text}`)),
  };
  await start(parts, allowPreview);
} catch (error) {
  exitPlainly(error);
}
