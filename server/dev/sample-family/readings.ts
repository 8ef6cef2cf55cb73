import { addDays, instantOf } from '@companion/core/calendar';

import type { People } from './people.ts';
import { DAYS_OF_HISTORY, type Span } from './span.ts';
import type { Call } from './time-machine.ts';

/** Every other day. Blood pressure drifts down over the months, and glucose stays level. */
export async function addReadings(people: People, { firstDay, now }: Span): Promise<void> {
  const { lucia, pablo, carmen, relativeId, timeZone } = people;

  async function add(by: Call, day: number, time: string, values: object) {
    const takenAt = instantOf(addDays(firstDay, day), time, timeZone);
    if (takenAt <= now) await by('POST', '/readings', { relativeId, takenAt, ...values });
  }

  for (let day = 0; day <= DAYS_OF_HISTORY; day += 2) {
    await add(carmen, day, '07:50', glucose('fasting', 114 + wobble(day, 12)));
    await add(carmen, day, '07:45', bloodPressure(day));
    if (day % 12 === 2) await add(pablo, day, '16:10', glucose('afterMeal', 156 + wobble(day, 14)));
  }
  await lucia('PUT', '/reading-prompts', { relativeId, glucose: [], bloodPressure: ['10:00'] });
}

function glucose(context: string, glucoseMgDl: number) {
  return { type: 'glucose', context, glucoseMgDl };
}

function bloodPressure(day: number) {
  return {
    type: 'bloodPressure',
    systolic: 152 - Math.round(day / 4) + wobble(day, 7),
    diastolic: 92 - Math.round(day / 9) + wobble(day, 4),
    pulse: 71 + wobble(day + 1, 6),
  };
}

/** Looks like chance, but is the same on every run, so that screenshots don't change. */
function wobble(day: number, size: number): number {
  return Math.round(size * Math.sin(day * day));
}
