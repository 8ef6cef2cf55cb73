import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type BrowserContextOptions } from 'playwright-core';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
export const FIRST_BUNDLE_MS = 600_000;

export function launchChromium(): Promise<Browser> {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = folders.flatMap((folder) => CHROMIUM_NAMES.map((name) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on the PATH. Set CHROMIUM_PATH to it.');
  return chromium.launch({ executablePath });
}

export async function newPreviewPage(browser: Browser, options: BrowserContextOptions) {
  const page = await browser.newPage(options);
  // Metro's sockets lead nowhere, so that saving a file doesn't reload the page under a test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  return page;
}
