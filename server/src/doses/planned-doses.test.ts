import { expect, test } from 'vitest';

import { familyWithDoseAt } from '../../test/fixtures.ts';
import { plannedDoses } from './planned-doses.ts';

const planOf = ({ server, relative, clock }) => plannedDoses(server.db, relative.id, clock.now());

test('the plan runs from a day back to 30 days ahead', async () => {
  const family = await familyWithDoseAt('2027-03-01T09:00:00Z');
  await family.clock.advanceTo('2027-03-05T08:00:00Z');

  const plan = await planOf(family);

  expect(plan).toHaveLength(31);
  expect([plan.at(0), plan.at(-1)]).toMatchObject([
    { localDate: '2027-03-04', status: 'missed' },
    { localDate: '2027-04-03', status: 'pending' },
  ]);
});

test('a planned dose has the id that its row gets later', async () => {
  const family = await familyWithDoseAt('2027-03-01T09:00:00Z');
  const tenth = (await planOf(family))[9];

  await family.clock.advanceTo('2027-03-10T08:00:00Z');

  expect(await family.dosesOn('2027-03-10')).toMatchObject([{ id: tenth.id }]);
});
