import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { editMedication } from '../../test/doses.ts';
import { createFamily } from '../../test/families.ts';
import { newServer } from '../../test/fixtures.ts';

const RUNS = { seed: 20270328, numRuns: Number(process.env.PROPERTY_RUNS ?? 60) };
const MINUTE = 60_000;
const MINUTES_A_DAY = 1440;
const CLOCK_CHANGE_MIN = 60;

const zones = fc.oneof(
  fc.constantFrom('Europe/Madrid', 'America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
  fc.constantFrom(
    ...Intl.supportedValuesOf('timeZone').filter((zone) => zone !== 'Antarctica/Troll'),
  ),
);
const wallTimes = fc
  .nat(47)
  .map((halfHours) => new Date(halfHours * 30 * MINUTE).toISOString().slice(11, 16));
const schedules = fc.oneof(
  fc.record({
    times: timesOfDay(),
    weekdays: fc.constant([]),
    everyNDays: fc.integer({ min: 1, max: 3 }),
  }),
  fc.record({
    times: timesOfDay(),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    everyNDays: fc.constant(null),
  }),
);
const stories = fc.record({
  // Each is a day or two before a clock change somewhere.
  start: fc.constantFrom('2027-03-13', '2027-03-27', '2027-04-02', '2027-10-30', '2027-11-06'),
  timeZone: zones,
  schedule: schedules,
  edits: fc.array(
    fc.record({
      afterMin: fc.nat(MINUTES_A_DAY),
      takesFirst: fc.boolean(),
      change: fc.oneof(schedules, fc.record({ timeZone: zones })),
    }),
    { minLength: 3, maxLength: 8 },
  ),
});

function timesOfDay() {
  return fc.uniqueArray(wallTimes, { minLength: 1, maxLength: 8 });
}

/** Plays a story, and hands `check` each edit's doses: those it had to keep, and those it made. */
async function play(server, { start, timeZone, schedule, edits }, check) {
  server.clock.set(start);
  const family = await createFamily(server, { timeZone });
  const { caregiver, clock, relative, relativePhone } = family;
  const allDoses = () => family.dosesOn('2027-01-01', '2027-12-31');
  let medication = await family.addMedication(schedule);

  for (const { afterMin, takesFirst, change } of edits) {
    await clock.advanceTo(Date.parse(clock.now()) + afterMin * MINUTE);
    const isOpen = (dose) =>
      dose.status === 'pending' && minutesBetween(clock.now(), dose.scheduledAt) <= 60;
    const open = (await allDoses()).find(isOpen);
    if (open && takesFirst) await relativePhone.confirm(open, clock.now());
    const kept = (await allDoses()).filter(
      (dose) => dose.status === 'taken' || dose.scheduledAt <= clock.now(),
    );

    if (change.timeZone)
      await caregiver.put(`/relatives/${relative.id}`, { ...relative, ...change });
    else medication = await editMedication(family, change);

    const after = await allDoses();
    const made = after.filter((dose) => !kept.some(({ id }) => id === dose.id));
    check({ medication, kept, made, after });
  }
  await caregiver.delete(`/medications/${medication.id}`);
}

async function afterEveryEdit(check) {
  const server = await newServer();
  await fc.assert(
    fc.asyncProperty(stories, (story) => play(server, story, check)),
    RUNS,
  );
}

function minutesBetween(earlier, later) {
  return (Date.parse(later) - Date.parse(earlier)) / MINUTE;
}

/** By the wall clock, worked out apart from the server's own arithmetic. */
function usualGapMin({ times, weekdays, everyNDays }, { localDate, localTime }) {
  const sinceMidnight = (time) => minutesBetween('1970-01-01', `1970-01-01T${time}Z`);
  const position = times.indexOf(localTime);
  const sincePrevious = sinceMidnight(localTime) - sinceMidnight(times.at(position - 1));
  if (position > 0) return sincePrevious;

  const weekday = new Date(localDate).getUTCDay();
  const daysBack =
    everyNDays ?? Math.min(...weekdays.map((other) => (weekday - other + 7) % 7 || 7));
  return sincePrevious + daysBack * MINUTES_A_DAY;
}

test('an edit never adds a dose to a day', { timeout: 0 }, async () => {
  await afterEveryEdit(({ medication, made, after }) => {
    const dosesThatDay = (dose) => after.filter(({ localDate }) => localDate === dose.localDate);

    expect(made.filter((dose) => dosesThatDay(dose).length > medication.times.length)).toEqual([]);
  });
});

test(
  'an edit never brings a dose within half its usual gap of the last',
  { timeout: 0 },
  async () => {
    await afterEveryEdit(({ medication, kept, made }) => {
      const leastGap = (dose) => (usualGapMin(medication, dose) - CLOCK_CHANGE_MIN) / 2;
      const isTooClose = (dose) =>
        kept.some(
          ({ scheduledAt }) => minutesBetween(scheduledAt, dose.scheduledAt) < leastGap(dose),
        );

      expect(made.filter(isTooClose)).toEqual([]);
    });
  },
);

test('an edit leaves every due or taken dose as it was', { timeout: 0 }, async () => {
  await afterEveryEdit(({ kept, after }) => {
    expect(after).toEqual(expect.arrayContaining(kept));
  });
});
