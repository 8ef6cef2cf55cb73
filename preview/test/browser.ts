import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type Page } from 'playwright-core';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const FIRST_BUNDLE_MS = 300_000;

export function launchChromium(): Promise<Browser> {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = folders.flatMap((folder) => CHROMIUM_NAMES.map((name) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on the PATH. Set CHROMIUM_PATH to it.');
  return chromium.launch({ executablePath });
}

export interface PhoneOptions {
  path?: string;
  token?: string;
  deviceToken?: string;
  width?: number;
  height?: number;
  language?: 'en' | 'es';
  colorScheme?: 'light' | 'dark';
  timeZone?: string;
  /** Holds the phone's clock at this instant. */
  time?: string | Date;
}

export async function openPhone(
  browser: Browser,
  previewUrl: string,
  options: PhoneOptions = {},
): Promise<Page> {
  const { width = 390, height = 844, language = 'en', timeZone = 'Europe/Madrid' } = options;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme: options.colorScheme,
    timezoneId: timeZone,
  });
  if (options.time) await page.clock.setFixedTime(options.time);
  // Metro's sockets lead nowhere, so that saving a file doesn't reload the page under a test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);

  const url = new URL(options.path ?? '/', previewUrl);
  url.searchParams.set('phone', 'test');
  url.searchParams.set('lang', language);
  if (options.token) url.searchParams.set('token', options.token);
  if (options.deviceToken) url.searchParams.set('deviceToken', options.deviceToken);
  await page.goto(url.href, { timeout: FIRST_BUNDLE_MS });
  return page;
}
