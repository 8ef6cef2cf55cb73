import { addDays, localDateOf } from '@companion/core/calendar';
import { randomUUID } from 'node:crypto';

/** Edits move these times but keep their number, which is thus the most that a day may hold. */
export const MEDICATIONS = [
  { name: 'Metformin', times: ['08:00', '20:00'] },
  { name: 'Enalapril', times: ['08:00'], missedAfterMin: 240 },
  { name: 'Patch', times: ['02:30'], everyNDays: 3, missedAfterMin: 15 },
  { name: 'Paracetamol', times: [], asNeeded: true },
];

const ZONES = ['Europe/Madrid', 'Europe/London', 'America/New_York'];

/** What the two caregivers do. The server may refuse any of it, but may never fail. */
export function caregiverActions({ family, caregivers, dice, diary }) {
  const { clock, relative } = family;
  const today = () => localDateOf(clock.now(), relative.timeZone);

  async function send(method, path, body = {}) {
    const reply = await dice.pick(caregivers).send(method, path, body);
    diary.note(`${method} ${path} ${JSON.stringify(body)}: ${reply.status}`);
    return reply.status < 300;
  }

  function onMedication(act, { asNeeded } = { asNeeded: false }) {
    return async () => {
      const all = await family.caregiver.get(`/medications?relativeId=${relative.id}`);
      await act(dice.pick(all.filter((one) => one.asNeeded === asNeeded && !one.endDate)));
    };
  }

  function onDose(statuses, act) {
    return async () => {
      const doses = await family.dosesOn(today());
      const dose = dice.pick(doses.filter(({ status }) => statuses.includes(status)));
      if (dose) await act(dose);
    };
  }

  const edit = (change) =>
    onMedication((one) => send('PUT', `/medications/${one.id}`, { ...one, ...change(one) }));
  const anyDoseText = () => `${dice.between(1, 99)} mg`;

  function anyTimes({ length }) {
    const hours = 24 / length;
    return Array.from({ length }, (_, index) => {
      const hour = index * hours + dice.between(0, hours - 1);
      return `${hour}:${dice.pick(['00', '30'])}`;
    });
  }

  return {
    moveTimes: edit(({ times }) => ({ times: anyTimes(times) })),
    changeDose: edit(() => ({ doseText: anyDoseText() })),
    pauseOrResume: edit(({ paused }) => ({ paused: !paused && dice.chance(0.4) })),
    holdOrRelease: () => send('PUT', '/hold', { relativeId: relative.id, held: dice.chance(0.2) }),
    travel: () =>
      send('PUT', `/relatives/${relative.id}`, { ...relative, timeZone: dice.pick(ZONES) }),
    taper: onMedication(({ id, version, ...medication }) =>
      send('POST', `/medications/${id}/continue`, {
        ...medication,
        doseText: anyDoseText(),
        startDate: addDays(today(), 1),
      }),
    ),
    splitByWeekday: onMedication(async ({ id, ...one }) => {
      const weekdays = one.weekdays.filter(() => dice.chance(0.5));
      const otherDays = one.weekdays.filter((weekday) => !weekdays.includes(weekday));
      if (one.everyNDays || !(await send('PUT', `/medications/${id}`, { ...one, weekdays })))
        return;
      await send('POST', '/medications', { ...one, doseText: anyDoseText(), weekdays: otherDays });
    }),
    replace: onMedication(async ({ id, ...one }) => {
      await send('POST', '/medications', { ...one, times: anyTimes(one.times) });
      await send('DELETE', `/medications/${id}`);
    }),
    logAsNeeded: onMedication(
      ({ id }) =>
        send('POST', `/medications/${id}/doses`, { id: randomUUID(), confirmedAt: clock.now() }),
      { asNeeded: true },
    ),
    skip: onDose(['pending', 'missed'], ({ id }) =>
      send('POST', `/doses/${id}/skip`, { reason: 'Fasting' }),
    ),
    mark: onDose(['pending', 'missed'], async ({ id }) => {
      await send('POST', `/doses/${id}/confirm`, { confirmedAt: clock.now() });
    }),
    undo: onDose(['taken', 'skipped'], async ({ id, status }) => {
      await send('POST', `/doses/${id}/undo`);
      if (status === 'taken') diary.taps.delete(id);
    }),
  };
}
