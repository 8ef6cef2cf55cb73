import { systemClock } from '../src/clock.ts';
import { readConfig } from '../src/config.ts';
import { migrate } from '../src/database/migrate.ts';
import { exitPlainly } from '../src/startup-error.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { addSampleFamily } from './sample-family/add-sample-family.ts';
import { LUCIA, PABLO, SAMPLE_PASSWORD } from './sample-family/people.ts';
import { DEV_SETTINGS } from './settings.ts';

const { PREVIEW_PORT = '8090' } = process.env;

try {
  const config = readConfig(DEV_SETTINGS);
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrate(config.DATABASE_URL);

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { tokens } = await addSampleFamily(config, systemClock.now(), timeZone);
  const signedIn = new URLSearchParams({ token: tokens.lucia, deviceToken: tokens.carmen });

  console.log(`
  Added a made-up family: Lucía and Pablo look after Carmen.

  Sign in as   ${LUCIA.email}  or  ${PABLO.email}
  Password     ${SAMPLE_PASSWORD}

  With \`npm run dev\` running, this opens Lucía's phone and Carmen's, side by side:
  http://localhost:${PREVIEW_PORT}/?${signedIn.toString()}

  To make a real phone Carmen's, get a code under More, Carmen's phone, Link another phone.
  Running this again starts the family afresh and leaves other accounts alone.
`);
} catch (error) {
  exitPlainly(error);
}
