import { expect, test } from 'vitest';

import { DEV_SETTINGS } from '../dev/settings.ts';
import { parseConfig } from './config.ts';

test('every missing setting is named at once', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL.*APP_SECRET.*SMTP_URL.*MAIL_FROM/);
});

test('a short secret is refused', () => {
  expect(() => parseConfig({ ...DEV_SETTINGS, APP_SECRET: 'short' })).toThrow('32 characters');
});

test('an empty setting counts as left out', () => {
  const config = parseConfig({ ...DEV_SETTINGS, PORT: '', HOST: '' });

  expect(config).toMatchObject({ PORT: 3000, HOST: '127.0.0.1' });
});

test('a database address without its scheme is refused', () => {
  const settings = { ...DEV_SETTINGS, DATABASE_URL: 'localhost:5432/companion' };

  expect(() => parseConfig(settings)).toThrow('DATABASE_URL is needed, like postgres://');
});

test('the proxies can be addresses and ranges', () => {
  const TRUST_PROXY = '127.0.0.1, ::1,10.0.0.0/8';

  expect(parseConfig({ ...DEV_SETTINGS, TRUST_PROXY })).toMatchObject({ TRUST_PROXY });
});

test.each(['true', '1'])('TRUST_PROXY=%s is refused, as it names no proxy', (TRUST_PROXY) => {
  expect(() => parseConfig({ ...DEV_SETTINGS, TRUST_PROXY })).toThrow('TRUST_PROXY must list');
});
