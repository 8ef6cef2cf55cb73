import { sharedTimes } from './shared-times';

const daily = {
  name: 'Losartán',
  times: ['08:00', '20:00'],
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  everyNDays: null,
  asNeeded: false,
  startDate: '2027-03-01',
  endDate: null,
};

const shared = (one, other) =>
  sharedTimes({ ...daily, ...one }, { ...daily, ...other }, '2027-03-01');

test('a name is the same whatever its case and accents', () => {
  expect(shared({}, { name: 'LOSARTAN', times: ['14:00', '20:00'] })).toEqual(['20:00']);
});

test('every third day meets Tuesdays sooner or later', () => {
  expect(shared({ everyNDays: 3 }, { weekdays: [2] })).toEqual(['08:00', '20:00']);
});

test.each([
  ['another name', {}, { name: 'Valsartán' }],
  ['other times', {}, { times: ['14:00'] }],
  ['other weekdays', { weekdays: [1, 3] }, { weekdays: [2, 4] }],
  ['alternate days', { everyNDays: 2 }, { everyNDays: 2, startDate: '2027-03-02' }],
  ['the steps of a taper', { endDate: '2027-03-05' }, { startDate: '2027-03-06' }],
])('nothing is shared with %s', (_difference, one, other) => {
  expect(shared(one, other)).toEqual([]);
});
