import { expect, test } from 'vitest';

import { adherenceOf } from './adherence.ts';

test.each([
  ['10 taken and 2 missed are 83%', 10, 2, 83],
  ['half a percent rounds up', 23, 17, 58],
  ['one miss among many keeps it below 100', 999, 1, 99],
  ['one take among many keeps it above 0', 1, 999, 1],
  ['no miss is 100', 3, 0, 100],
  ['no take is 0', 0, 3, 0],
  ['no due dose gives no figure', 0, 0, null],
])('%s', (_name, taken, missed, percent) => {
  expect(adherenceOf({ taken, missed })).toBe(percent);
});
