import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { oneAtATime } from './one-at-a-time.ts';

test('calls made during a run become one more run after it', async () => {
  const steps = [];
  const run = oneAtATime(async () => {
    steps.push('begin');
    await setImmediate();
    steps.push('end');
  });

  await Promise.all([run(), run(), run()]);

  expect(steps).toEqual(['begin', 'end', 'begin', 'end']);
});
