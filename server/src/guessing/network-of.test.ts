import { expect, test } from 'vitest';

import { networkOf } from './network-of.ts';

test.each([
  ['2001:db8:0:1::1', '2001:0DB8:0000:0001:ffff:ffff:ffff:ffff'],
  ['192.0.2.1', '::ffff:192.0.2.1'],
])('%s and %s are one network', (first, second) => {
  expect(networkOf({ ip: first })).toBe(networkOf({ ip: second }));
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['192.0.2.1', 'not an address'],
])('%s and %s are two networks', (first, second) => {
  expect(networkOf({ ip: first })).not.toBe(networkOf({ ip: second }));
});
