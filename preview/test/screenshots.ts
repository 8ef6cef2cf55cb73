import type { Page } from 'playwright-core';

/** Doubles the text now on the page, as a phone's large-text setting does. Safe to repeat. */
export async function doubleText(page: Page): Promise<void> {
  await page.evaluate(() => {
    // The tab bar's labels keep their size on a phone too.
    const selector = ':is([dir], input, textarea):not([data-doubled], [role=tablist]:has(svg) *)';
    const texts = Array.from(document.querySelectorAll<HTMLElement>(selector), (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of texts) {
      element.dataset.doubled = '';
      element.style.fontSize = `calc(2 * ${fontSize})`;
      element.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
  });
}

/** Shows all of a scrolling screen, by making the phone as tall as it for a moment. */
export async function tallScreenshot(page: Page, path: string): Promise<void> {
  const { width, height, hidden } = await page.evaluate(() => {
    const scrollers = Array.from(document.querySelectorAll('div')).filter((element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
    );
    const overflows = scrollers.map((element) => element.scrollHeight - element.clientHeight);
    return { width: innerWidth, height: innerHeight, hidden: Math.max(0, ...overflows) };
  });
  await page.setViewportSize({ width, height: height + hidden });
  await page.screenshot({ path, scale: 'css' });
  await page.setViewportSize({ width, height });
}
