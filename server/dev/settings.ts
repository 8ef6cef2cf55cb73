import type { Settings } from '../src/config.ts';

/** What development and the tests use for each setting that the environment leaves out. */
export const DEV_SETTINGS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/companion_dev',
  // A phone on the same network has to reach it.
  HOST: '0.0.0.0',
  APP_SECRET: 'a secret for development only, never for real families',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'care@example.org',
} satisfies Settings;
