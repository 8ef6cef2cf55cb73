import { expect, test } from 'vitest';

import { shareOf } from './chart-axes.ts';
import { MINUTE, shifted } from './durations.ts';
import { chartOf } from './reading-chart.ts';
import { statisticsOf } from './reading-statistics.ts';

const NO_VALUES = { glucoseMgDl: null, systolic: null, diastolic: null, pulse: null };
const NINETY_DAYS = { from: '2027-01-01', to: '2027-03-31', timeZone: 'UTC' };
const GLUCOSE = { ...NINETY_DAYS, type: 'glucose', unit: 'mg/dL' };
const PRESSURE = { ...GLUCOSE, type: 'bloodPressure' };

function glucoseOn(day, glucoseMgDl = 100) {
  return { ...NO_VALUES, type: 'glucose', glucoseMgDl, takenAt: `2027-${day}T12:00:00Z` };
}

/** One every quarter of an hour for 90 days, with a peak and a dip in each line. */
function manyPressures() {
  const readings = Array.from({ length: 8640 }, (_, index) => ({
    ...NO_VALUES,
    type: 'bloodPressure',
    systolic: 120 + (index % 5),
    diastolic: 80 + (index % 7),
    takenAt: shifted('2027-01-01T00:00:00Z', index * 15 * MINUTE),
  }));
  readings[4000].systolic = 170;
  readings[4005].systolic = 70;
  readings[4002].diastolic = 110;
  readings[4003].diastolic = 40;
  return readings;
}

const positions = ({ lines, time }) =>
  lines[0].points.map(({ timestamp }) => shareOf(timestamp, time));
const valuesOf = (line) => line.points.map(({ value }) => value);

test('with no reading of its type there is no chart', () => {
  expect(chartOf([glucoseOn('01-05')], PRESSURE)).toBeNull();
});

test('a lone reading has room above and below it', () => {
  expect(chartOf([glucoseOn('01-05', 112)], GLUCOSE).values.ticks).toEqual([105, 110, 115, 120]);
});

test('equal readings run across the middle', () => {
  const chart = chartOf([glucoseOn('01-05'), glucoseOn('01-06'), glucoseOn('02-01')], GLUCOSE);

  expect(chart.values).toEqual({ min: 95, max: 105, ticks: [95, 100, 105] });
});

test('the lowest and the highest possible glucose share an axis of few labels', () => {
  const chart = chartOf([glucoseOn('01-05', 20), glucoseOn('01-06', 600)], GLUCOSE);

  expect(chart.values.ticks).toEqual([0, 200, 400, 600, 800]);
});

test('readings on days 1 and 89 stand at the two ends', () => {
  const [first, last] = positions(chartOf([glucoseOn('01-01'), glucoseOn('03-30')], GLUCOSE));

  expect(first).toBeCloseTo(0.5 / 90, 6);
  expect(last).toBeCloseTo(88.5 / 90, 6);
});

test('of readings on days 1, 2 and 30, the second stands at 1/29 of the way', () => {
  const readings = [glucoseOn('01-01'), glucoseOn('01-02'), glucoseOn('01-30')];

  const [first, second, last] = positions(chartOf(readings, GLUCOSE));

  expect((second - first) / (last - first)).toBeCloseTo(1 / 29, 6);
});

test("the time axis runs between the relative's midnights, across a clock change", () => {
  const { time } = chartOf([glucoseOn('01-05')], { ...GLUCOSE, timeZone: 'Europe/Madrid' });

  expect(time).toMatchObject({
    min: Date.parse('2026-12-31T23:00:00Z'),
    max: Date.parse('2027-03-31T22:00:00Z'),
  });
});

test("glucose is drawn in the relative's unit", () => {
  const chart = chartOf([glucoseOn('01-05', 101)], { ...GLUCOSE, unit: 'mmol/L' });

  expect(valuesOf(chart.lines[0])).toEqual([5.6]);
});

test('8,640 readings are thinned for drawing, and each line keeps its extremes', () => {
  const { readings, lines } = chartOf(manyPressures(), PRESSURE);

  expect(readings.length).toBeLessThanOrEqual(240);
  expect(valuesOf(lines[0])).toEqual(expect.arrayContaining([170, 70]));
  expect(valuesOf(lines[1])).toEqual(expect.arrayContaining([110, 40]));
});

test('statistics use all of 8,640 readings', () => {
  expect(statisticsOf(manyPressures(), 'systolic')).toEqual({
    count: 8640,
    min: 70,
    average: 122,
    max: 170,
  });
});

test('there are no statistics of a measure that no reading holds', () => {
  expect(statisticsOf([glucoseOn('01-05')], 'pulse')).toBeNull();
});
