import { scenes } from '../../../mobile/test/scenes/scenes.ts';
import { play } from '../../../mobile/test/scenes/steps.ts';
import { prepareSampleFamily } from '../../../server/test/sample-stage.ts';
import { launchChromium } from '../browser.ts';
import { startPreview } from '../preview-server.ts';
import { newPhonePage, phoneOn } from './browser-phone.ts';
import { scaleText } from './large-text.ts';

export const LOOKS = {
  usual: { width: 390, height: 844, language: 'en', colorScheme: 'light', textScale: 1 },
  hardest: { width: 320, height: 640, language: 'es', colorScheme: 'dark', textScale: 2 },
};

/** Long enough for a sheet to slide in and for the last answers from the server to be drawn. */
const SETTLING_MS = 700;

export async function openStudio() {
  const [preview, family, browser] = await Promise.all([
    startPreview(),
    prepareSampleFamily(),
    launchChromium(),
  ]);
  // A page starts the app much faster the second time, so each is used again.
  const idlePages = new Map(Object.values(LOOKS).map((look) => [look, []]));

  return {
    browser,
    /** Plays a scene on a fresh copy of the sample family, and hands its page to `capture`. */
    async shoot(name, look, capture) {
      const stage = await family.newStage();
      const { server } = stage;
      const page = idlePages.get(look).pop() ?? (await newPhonePage(browser, look));
      const phone = phoneOn(page, { previewUrl: preview.url, server, language: look.language });
      try {
        await page.setViewportSize({ width: look.width, height: look.height });
        await play(scenes[name], stage, phone);
        await page.waitForTimeout(SETTLING_MS);
        await page.evaluate(scaleText, look.textScale);
        return await capture(page, phone);
      } finally {
        idlePages.get(look).push(page);
        await server.stop();
      }
    },
    async close() {
      preview.stop();
      await Promise.all([browser.close(), family.drop()]);
    },
  };
}
