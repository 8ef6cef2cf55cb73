import { at, dose, taken } from '../test/plans';
import { doseOnOffer, openDoses } from './dose-on-offer';

const openAt = (doses, time, day = 1) =>
  openDoses(doses, at(time, day)).map(({ name, localTime }) => `${name} ${localTime}`);

test.each([
  { missedAfterMin: 15, before: '08:44', from: '08:45' },
  { missedAfterMin: 60, before: '07:59', from: '08:00' },
  { missedAfterMin: 240, before: '07:59', from: '08:00' },
])('with $missedAfterMin minutes to take it, a 09:00 dose appears at $from', (row) => {
  const doses = [dose('Metformin', '09:00', { missedAfterMin: row.missedAfterMin })];

  expect(openAt(doses, row.before)).toEqual([]);
  expect(openAt(doses, row.from)).toEqual(['Metformin 09:00']);
});

test("a dose never appears before halfway from another medicine's", () => {
  const doses = [taken('Levothyroxine', '08:00'), dose('Calcium', '09:00')];

  expect(openAt(doses, '08:29')).toEqual([]);
  expect(openAt(doses, '08:30')).toEqual(['Calcium 09:00']);
});

test('at 19:34, with 11:00, 15:00 and 19:00 unconfirmed, only 19:00 is offered', () => {
  const doses = [dose('Levodopa', '11:00'), dose('Levodopa', '15:00'), dose('Levodopa', '19:00')];

  expect(openAt(doses, '19:34')).toEqual(['Levodopa 19:00']);
});

test("a dose that is still in time leaves when that medicine's next appears", () => {
  const slow = { missedAfterMin: 240 };
  const doses = [dose('Levodopa', '08:00', slow), dose('Levodopa', '11:00', slow)];

  expect(openAt(doses, '09:59')).toEqual(['Levodopa 08:00']);
  expect(openAt(doses, '10:00')).toEqual(['Levodopa 11:00']);
});

test('a dose becomes a question at its deadline, with no word from the server', () => {
  const doses = [dose('Metformin', '09:00')];

  expect(doseOnOffer(doses, at('09:59')).isMissed).toBe(false);
  expect(doseOnOffer(doses, at('10:00')).isMissed).toBe(true);
});

test("a missed dose stays until halfway to that medicine's next", () => {
  const doses = [dose('Metformin', '08:00'), dose('Metformin', '20:00')];

  expect(openAt(doses, '13:59')).toEqual(['Metformin 08:00']);
  expect(openAt(doses, '14:00')).toEqual([]);
});

test('a missed dose stays 12 hours at most', () => {
  const doses = [dose('Alendronate', '08:00'), dose('Alendronate', '08:00', { day: 8 })];

  expect(openAt(doses, '19:59')).toEqual(['Alendronate 08:00']);
  expect(openAt(doses, '20:00')).toEqual([]);
});

test("a missed dose leaves halfway to its taper's next step", () => {
  const nextStep = dose('Prednisone', '08:00', { day: 2, medicationId: 'next step' });

  expect(openAt([dose('Prednisone', '20:00'), nextStep], '02:00', 2)).toEqual([]);
});

test('a missed dose waits behind one that is due', () => {
  const doses = [dose('Metformin', '08:00'), dose('Enalapril', '12:00')];

  expect(doseOnOffer(doses, at('11:30')).dose.name).toBe('Enalapril');
});

test('doses of one time are counted off, without a skipped one', () => {
  const doses = [
    taken('Aspirin', '08:00'),
    dose('Digoxin', '08:00', { status: 'skipped' }),
    dose('Enalapril', '08:00'),
    dose('Metformin', '08:00'),
  ];

  expect(doseOnOffer(doses, at('08:02'))).toMatchObject({
    dose: { name: 'Enalapril' },
    position: 2,
    count: 3,
  });
});

test('a clock set back does not bring back the dose before a taken one', () => {
  const doses = [dose('Levodopa', '11:00'), taken('Levodopa', '15:00')];

  expect(openAt(doses, '11:05')).toEqual([]);
});

test('a clock set back does not turn a missed dose into an order', () => {
  const doses = [dose('Metformin', '09:00', { status: 'missed' })];

  expect(doseOnOffer(doses, at('09:05')).isMissed).toBe(true);
});

test("next week's dose, taken under a wrong date, doesn't hide today's", () => {
  const doses = [dose('Metformin', '09:00'), taken('Metformin', '09:00', { day: 8 })];

  expect(openAt(doses, '09:00')).toEqual(['Metformin 09:00']);
});
