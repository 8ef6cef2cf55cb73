import { verdictOf } from './verdict';

function dose(localTime, status, fields = {}) {
  const { localDate = '2027-03-02' } = fields;
  const scheduledAt = `${localDate}T${localTime}:00.000Z`;
  return {
    localDate,
    localTime,
    scheduledAt,
    status,
    missedAfterMin: 60,
    asNeeded: false,
    ...fields,
  };
}

function verdictAt(time, doses, { fetched = time, isInTouch = true } = {}) {
  const recent = { date: '2027-03-02', fetchedAt: `2027-03-02T${fetched}:00.000Z`, doses };
  const present = { now: new Date(`2027-03-02T${time}:00Z`), today: '2027-03-02' };
  return verdictOf(recent, present, isInTouch);
}

const yesterday = { localDate: '2027-03-01' };
const tomorrow = { localDate: '2027-03-03' };
const halfDone = [dose('08:00', 'taken'), dose('20:00', 'pending')];

test.each([
  ['nothingYet', 'before the first dose', '07:00', [dose('08:00', 'pending')]],
  ['due', 'from the time of a dose', '08:00', [dose('08:00', 'pending')]],
  ['due', "while last night's dose is still open", '00:10', [dose('23:30', 'pending', yesterday)]],
  ['wellSoFar', 'between a taken dose and the next', '12:00', halfDone],
  [
    'allTaken',
    'after the last',
    '21:00',
    [dose('08:00', 'taken'), dose('08:00', 'pending', tomorrow)],
  ],
  ['nothingToday', 'when the only dose was skipped', '12:00', [dose('08:00', 'skipped')]],
  [
    'nothingToday',
    'with an as-needed dose alone',
    '12:00',
    [dose('08:00', 'taken', { asNeeded: true })],
  ],
  [
    'missed',
    'even once a later dose is taken',
    '21:00',
    [dose('08:00', 'missed'), dose('20:00', 'taken')],
  ],
  [
    'missed',
    "for last night's dose",
    '09:00',
    [dose('22:00', 'missed', yesterday), dose('08:00', 'taken')],
  ],
  ['missed', 'at the deadline, before the server marks it', '09:00', [dose('08:00', 'pending')]],
  [
    'allTaken',
    'a day after a miss',
    '09:00',
    [dose('08:00', 'missed', yesterday), dose('08:00', 'taken')],
  ],
])('the verdict is %s %s', (kind, _when, time, doses) => {
  expect(verdictAt(time, doses).kind).toBe(kind);
});

test('out of touch, even the latest good news is not a verdict', () => {
  expect(verdictAt('12:00', halfDone, { isInTouch: false })).toEqual({
    kind: 'unknown',
    maybeMissed: 0,
  });
});

test('good news from five minutes ago is not a verdict', () => {
  expect(verdictAt('12:05', halfDone, { fetched: '12:00' }).kind).toBe('unknown');
});

test('a deadline that has passed since the last news may be a miss', () => {
  expect(verdictAt('21:00', halfDone, { fetched: '20:59' })).toEqual({
    kind: 'unknown',
    maybeMissed: 1,
  });
});
