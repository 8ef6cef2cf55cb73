import { at, dose, planOf, taken } from '../test/plans';
import { lastTaken, nearAppointments, nextDose, wallClockOf } from './outlook';

test('the wall clock follows a clock change while offline', () => {
  const clockChange = { at: at('01:00', 28), utcOffsetMin: 120 };
  const plan = planOf([], { utcOffsetMin: 60, clockChange });

  expect(wallClockOf(plan, at('23:30', 27))).toEqual({ date: '2027-03-28', time: '00:30' });
  expect(wallClockOf(plan, at('01:00', 28))).toEqual({ date: '2027-03-28', time: '03:00' });
});

test('a skipped dose is never the next one', () => {
  const skipped = dose('Metformin', '14:00', { status: 'skipped' });
  const plan = planOf([skipped, dose('Metformin', '20:00')]);

  expect(nextDose(plan, at('10:00')).localTime).toBe('20:00');
});

test('what was last taken leaves out a medicine of that time that was not', () => {
  const plan = planOf([taken('Enalapril', '08:00'), dose('Metformin', '08:00')]);

  expect(lastTaken(plan, at('21:00'))).toEqual({
    localTime: '08:00',
    wasYesterday: false,
    names: ['Enalapril'],
    isAllOfItsTime: false,
  });
});

test("yesterday's dose is not passed off as today's", () => {
  const plan = planOf([taken('Metformin', '08:00')]);

  expect(lastTaken(plan, at('06:30', 2)).wasYesterday).toBe(true);
});

test('a dose from before yesterday is no longer mentioned', () => {
  expect(lastTaken(planOf([taken('Metformin', '08:00')]), at('06:30', 3))).toBeNull();
});

test.each([
  { now: at('18:59'), shown: 0 },
  { now: at('19:00'), shown: 1 },
  { now: at('10:59', 2), shown: 1 },
  { now: at('11:00', 2), shown: 0 },
])('an appointment shows from the evening before until it ends: $now', ({ now, shown }) => {
  const appointments = [{ remindAt: at('19:00'), endAt: at('11:00', 2) }];

  expect(nearAppointments(planOf([], { appointments }), now)).toHaveLength(shown);
});
