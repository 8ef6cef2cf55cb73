import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';

import { scenes } from '../../../mobile/test/scenes/scenes.ts';
import { findFlaws } from './find-flaws.ts';
import { scaleText } from './large-text.ts';
import { LOOKS } from './studio.ts';

const FOLDER = path.join(import.meta.dirname, '../../screenshots');
/** Past this, a list only repeats itself. */
const MOST_SCREENFULS = 5;
/** A refusal that a scene asks for, and a prop of its own that wagmi-charts hands on to the DOM. */
const EXPECTED_IN_CONSOLE = /status of 400|isTransitionEnabled/;

/** Saves each scene whose name matches in both looks, and gives what is wrong with any. */
export async function shootEveryScreen(studio, pattern: RegExp): Promise<string[]> {
  const names = Object.keys(scenes).filter((name) => pattern.test(name));
  const pictures = names.flatMap((name) => Object.keys(LOOKS).map((look) => ({ name, look })));

  async function shoot({ name, look }) {
    const file = path.join(FOLDER, look, `${name}.png`);
    const flaws = await studio
      .shoot(name, LOOKS[look], (page) => saveWhole(page, file, LOOKS[look]))
      .catch((error) => [error.message]);
    return flaws.map((flaw) => `${look}/${name}: ${flaw}`);
  }

  const concurrency = Math.min(availableParallelism(), 4);
  const flaws = await Readable.from(pictures).flatMap(shoot, { concurrency }).toArray();
  console.log(`${pictures.length} pictures are in ${FOLDER}`);
  return flaws;
}

/** Shows all of a scrolling screen, by making the phone as tall as it. */
async function saveWhole(page, file, { width, height, textScale }) {
  const whole = height + (await page.evaluate(heightScrolledAway));
  await page.setViewportSize({ width, height: Math.min(whole, height * MOST_SCREENFULS) });
  // A list draws more rows to fill the room.
  await page.waitForTimeout(200);
  await page.evaluate(scaleText, textScale);
  // A chart's lines follow its new size a frame later.
  await page.waitForTimeout(200);
  await page.screenshot({ path: file });
  const flaws = await page.evaluate(findFlaws);

  const thisVisit = { filter: 'since-navigation' };
  const logged = (await page.consoleMessages(thisVisit)).filter(
    (message) => message.type() === 'error' && !EXPECTED_IN_CONSOLE.test(message.text()),
  );
  const errors = [
    ...logged.map((message) => message.text()),
    ...(await page.pageErrors(thisVisit)),
  ];
  return [...errors, ...flaws];
}

function heightScrolledAway() {
  const top = document.querySelector('[aria-modal]') ?? document;
  const scrollers = Array.from(top.querySelectorAll('div:not([aria-hidden=true] *)')).filter(
    (element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}
