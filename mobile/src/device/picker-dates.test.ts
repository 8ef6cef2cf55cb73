import { PICKER_DATES } from './picker-dates';

const { date, time } = PICKER_DATES;

test.each(['2027-03-28', '2027-10-31', '2028-02-29'])('%s comes back as the same day', (day) => {
  expect(date.toWallValue(date.toInstant(day))).toBe(day);
});

test('a day picked late in the evening is not the next one', () => {
  expect(date.toWallValue(new Date(2027, 11, 31, 23, 59))).toBe('2027-12-31');
});

test.each(['00:00', '02:30', '23:59'])('%s comes back as the same time', (wallTime) => {
  expect(time.toWallValue(time.toInstant(wallTime))).toBe(wallTime);
});
