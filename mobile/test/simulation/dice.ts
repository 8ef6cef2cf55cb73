import { hash } from 'node:crypto';

/** The same seed gives the same throws. */
export function createDice(seed) {
  let throws = 0;
  const fraction = () => hash('sha256', `${seed} ${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));

  return {
    between,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[between(0, items.length - 1)],
  };
}
