import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
export const FIRST_BUNDLE_MS = 600_000;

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
  /** The server's address, if it isn't the one that the preview was started for. */
  api?: string;
  /** Run in the page before the preview's own code. */
  scripts?: (string | (() => void))[];
}

export async function openPhone(
  browser: Browser,
  previewUrl: string,
  options: PhoneOptions = {},
): Promise<Page> {
  const { width = 390, height = 844, language = 'en', timeZone = 'Europe/Madrid' } = options;
  const page = await newPreviewPage(browser, {
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme: options.colorScheme,
    timezoneId: timeZone,
  });
  if (options.time) await page.clock.setFixedTime(options.time);
  for (const script of options.scripts ?? []) await page.addInitScript(script);

  const url = new URL(options.path ?? '/', previewUrl);
  url.searchParams.set('phone', 'test');
  url.searchParams.set('lang', language);
  if (options.token) url.searchParams.set('token', options.token);
  if (options.deviceToken) url.searchParams.set('deviceToken', options.deviceToken);
  if (options.api) url.searchParams.set('api', options.api);
  await page.goto(url.href, { timeout: FIRST_BUNDLE_MS });
  return page;
}

export async function newPreviewPage(browser: Browser, options: BrowserContextOptions) {
  const page = await browser.newPage(options);
  // Metro's sockets lead nowhere, so that saving a file doesn't reload the page under a test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  return page;
}
