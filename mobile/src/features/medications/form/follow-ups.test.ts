import { continuationOf, otherDaysOf } from './follow-ups';

const daily = {
  times: ['09:00'],
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  everyNDays: null,
  asNeeded: false,
  startDate: '2027-03-01',
  endDate: null,
};

test.each([
  ['tomorrow', {}, '2027-03-03'],
  ['after a last day that is set', { endDate: '2027-03-10' }, '2027-03-11'],
  ['tomorrow, if the old dose has ended', { endDate: '2027-03-01' }, '2027-03-03'],
  ['after the first day of a dose that is yet to start', { startDate: '2027-03-08' }, '2027-03-09'],
  ["on a patch's next day", { everyNDays: 3 }, '2027-03-04'],
])('on 2 March, a continuation starts %s', (_when, old, startDate) => {
  expect(continuationOf({ ...daily, ...old }, '2027-03-02')).toMatchObject({ startDate });
});

const otherDays = (first) => otherDaysOf({ ...daily, ...first }, '2027-03-03');

test('the other days of Monday and Friday are the rest of the week, from today', () => {
  expect(otherDays({ weekdays: [1, 5] })).toMatchObject({
    weekdays: [2, 3, 4, 6, 7],
    startDate: '2027-03-03',
  });
});

test('the other days of every second day are those in between', () => {
  expect(otherDays({ everyNDays: 2 }).startDate).toBe('2027-03-04');
});
