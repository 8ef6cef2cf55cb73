import { addDays, instantOf } from '@companion/core/calendar';

import type { People } from './people.ts';

const CENTRE = 'Example Health Centre';
const HOSPITAL = 'Example Hospital';

const APPOINTMENTS = [
  { inDays: -25, time: '12:00', title: 'Family doctor', place: CENTRE },
  { inDays: -11, time: '08:30', title: 'Blood test', place: CENTRE },
  { inDays: 0, time: '17:30', title: 'Cardiology', place: HOSPITAL, notes: 'Pablo is driving.' },
  { inDays: 9, time: '10:30', title: 'Eye doctor', place: HOSPITAL },
  { inDays: 31, time: '09:15', title: 'Diabetes review', place: CENTRE },
];

export async function addAppointments(people: People, today: string): Promise<void> {
  const { lucia, relativeId, timeZone } = people;
  for (const { inDays, time, ...fields } of APPOINTMENTS) {
    const startAt = instantOf(addDays(today, inDays), time, timeZone);
    await lucia('POST', '/appointments', { relativeId, startAt, ...fields });
  }
}
