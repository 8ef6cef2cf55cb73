import { expect, test } from 'vitest';

import { DEV_SETTINGS } from '../dev/settings.ts';
import { parseConfig } from './config.ts';

test('every missing setting is named at once', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL.*APP_SECRET.*SMTP_URL.*MAIL_FROM/);
});

test('a short secret is refused', () => {
  expect(() => parseConfig({ ...DEV_SETTINGS, APP_SECRET: 'short' })).toThrow('32 characters');
});
