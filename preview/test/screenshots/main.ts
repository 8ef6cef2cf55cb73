import { parseArgs } from 'node:util';

import { shootEveryScreen } from './every-screen.ts';
import { shootReadmePictures } from './readme-pictures.ts';
import { openStudio } from './studio.ts';

// `--all` shoots every scene, and `--all today` those with "today" in their name.
const { values, positionals } = parseArgs({
  options: { all: { type: 'boolean' } },
  allowPositionals: true,
});

const studio = await openStudio();
try {
  if (values.all) {
    const flaws = await shootEveryScreen(studio, new RegExp(positionals.join('|')));
    for (const flaw of flaws) console.error(flaw);
    if (flaws.length > 0) process.exitCode = 1;
  } else {
    await shootReadmePictures(studio);
  }
} finally {
  await studio.close();
}
