import { brokenPromises } from './broken-promises';
import { liveAMonth } from './live-a-month';

const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const seeds = Array.from({ length: Number(process.env.SEEDS ?? 2) }, (_, n) => firstSeed + n);

test.each(seeds)('a month of faults and edits breaks no promise: seed %d', async (seed) => {
  const month = await liveAMonth(seed);

  expect(month.diary.taps.size).toBeGreaterThan(0);
  expect(await brokenPromises(month)).toEqual({
    lostTaps: [],
    offeredAgain: [],
    notAlertedOnce: [],
    serverErrors: [],
  });
});
