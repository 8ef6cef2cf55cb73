import { MINUTE, SECOND } from '@companion/core/durations';

import { FIRST_BUNDLE_MS, newPreviewPage } from '../browser.ts';
import { doubleFontScale } from './large-text.ts';
import { inLanguage } from './translate.ts';

const CONTROLS = '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

/** A page the size of a phone, which is a new phone at each visit. */
export async function newPhonePage(browser, { colorScheme, textScale }) {
  const page = await newPreviewPage(browser, {
    colorScheme,
    timezoneId: 'Europe/Madrid',
  });
  page.setDefaultTimeout(MINUTE / 2);
  await page.addInitScript(() => localStorage.clear());
  if (textScale === 2) await page.addInitScript(doubleFontScale);
  return page;
}

/** Plays a scene's steps on a page of the preview. */
export function phoneOn(page, { previewUrl, server, language }) {
  const byText = (english) => page.getByText(inLanguage(english, language));
  const byLabel = (english) => page.getByLabel(inLanguage(english, language));
  // Screens lower in the stack are still in the page, and a sheet comes last.
  const topmost = (found) =>
    found.and(page.locator(':visible:not([aria-hidden=true] *, [inert] *)')).last();
  const controls = page.locator(CONTROLS);

  return {
    async open({ path, prepare, ...session }) {
      const query = new URLSearchParams({
        phone: 'scene',
        lang: language,
        api: server.url,
        ...session,
      });
      await page.clock.setFixedTime(server.clock.now());
      const script = await page.addInitScript(
        `addEventListener('phoneready', () => (${prepare})(services))`,
      );
      await page.goto(`${previewUrl}${path}?${query}`, { timeout: FIRST_BUNDLE_MS });
      await script.dispose();
    },
    press: (name) =>
      topmost(controls.filter({ has: byText(name) }).or(controls.and(byLabel(name)))).click(),
    see: (text) => topmost(byText(text).or(byLabel(text))).waitFor(),
    hold: (text) => topmost(byText(text)).click({ delay: 6 * SECOND }),
    type: (label, text) => topmost(byLabel(label)).fill(text),
    read: (pattern) => page.getByText(pattern).last().textContent(),
    change: (change) => page.evaluate(`(${change})(services)`),
  };
}
