import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { LOOKS } from './studio.ts';

const FOLDER = path.join(import.meta.dirname, '../../../docs/screenshots');
const OVERVIEW = ['today-missed', 'readings-pressure', 'simple-dose', 'simple-done', 'simple-rest'];

const STRIP_STYLE = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 24px; background: #dcd8cd }
  img { border-radius: 32px }
`;

export async function shootReadmePictures(studio): Promise<void> {
  await saveOverview(studio);
  await studio.shoot('summary-share', LOOKS.usual, saveFirstPdfPage);
  console.log(`overview.png and summary.png are in ${FOLDER}`);
}

async function saveOverview(studio) {
  let images = '';
  for (const name of OVERVIEW) {
    const png = await studio.shoot(name, LOOKS.usual, (page) => page.screenshot());
    images += `<img src="data:image/png;base64,${png.toString('base64')}">`;
  }
  const page = await studio.browser.newPage();
  await page.setContent(`<!doctype html><style>${STRIP_STYLE}</style>${images}`);
  await page.locator('body').screenshot({ path: path.join(FOLDER, 'overview.png') });
}

async function saveFirstPdfPage(page, phone) {
  const [shared] = await Promise.all([page.context().waitForEvent('page'), phone.press('Share')]);
  await shared.waitForLoadState();
  const input = await shared.pdf({ format: 'Letter' });
  // pdftoppm comes with Poppler.
  execFileSync(
    'pdftoppm',
    ['-png', '-singlefile', '-r', '100', '-', path.join(FOLDER, 'summary')],
    { input },
  );
}
