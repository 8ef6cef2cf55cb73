import { extractText } from 'unpdf';

import { launchChromium } from './browser.ts';

/** Prints as Android's web view does, which is Chromium too. */
export async function printPdf({ html, paper }: { html: string; paper: string }): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    return await page.pdf({ format: paper });
  } finally {
    await browser.close();
  }
}

/** The text of each page, on one line. */
export async function textOfPages(pdf: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
