import { expect, onTestFinished, test } from 'vitest';

import { hashInTurn } from './hashing-turns.ts';

/** Hashes that note when they start, and last until `finish` is called. */
function slowHashes() {
  const started = [];
  const { promise, resolve: finish } = Promise.withResolvers();
  function ask(asker, count) {
    const hash = () => started.push(asker) && promise;
    const all = Promise.all(Array.from({ length: count }, () => hashInTurn(asker, hash)));
    onTestFinished(() => Promise.allSettled([finish(), all]));
    return all;
  }
  return { started, ask, finish };
}

test('two passwords are hashed at a time', async () => {
  const { started, ask } = slowHashes();

  void ask('Lucía', 2);
  void ask('Pablo', 2);

  await expect.poll(() => started).toEqual(['Lucía', 'Lucía']);
});

test("a flood from one network doesn't make another wait for it to end", async () => {
  const { started, ask, finish } = slowHashes();
  const all = Promise.all([ask('flood', 1000), ask('Lucía', 1)]);

  finish();
  await all;

  expect(started.indexOf('Lucía')).toBe(2);
});

test('a network with 5,000 passwords waiting is told to come back later', async () => {
  const { ask } = slowHashes();

  void ask('flood', 5002);

  await expect(ask('flood', 1)).rejects.toMatchObject({ status: 429 });
});
