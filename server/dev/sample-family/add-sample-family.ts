import { instantOf } from '@companion/core/calendar';
import { planSchema } from '@companion/core/plans';

import type { Config } from '../../src/config.ts';
import { addAppointments } from './appointments.ts';
import { answerDoses } from './doses.ts';
import { countStock, prescribe } from './medications.ts';
import { addPeople, type People, removePeople } from './people.ts';
import { addReadings } from './readings.ts';
import { spanUntil } from './span.ts';
import { openTimeMachine } from './time-machine.ts';

/** Lives the family's last 90 days through the real API, in place of any earlier sample family. */
export async function addSampleFamily(config: Config, now: string, timeZone: string) {
  const span = spanUntil(now, timeZone);
  const server = await openTimeMachine(config, instantOf(span.firstDay, '06:00', timeZone));
  try {
    await removePeople(server.services);
    const people = await addPeople(server, timeZone);
    const { relativeId, tokens } = people;
    await prescribe(server, people, span.firstDay);

    await server.advanceTo(now);
    await answerDoses(people, span);
    await countStock(people);
    await addReadings(people, span);
    await addAppointments(people, span.today);
    await reportPhone(people, now);

    // They would have seen each notice as it came, down to this minute's about a refill.
    await server.advanceTo(now);
    await server.services.db.deleteFrom('notices').where('relativeId', '=', relativeId).execute();
    return { relativeId, tokens };
  } finally {
    await server.close();
  }
}

async function reportPhone({ carmen }: People, now: string) {
  const plan = (await carmen('GET', '/phone/plan')).as(planSchema);
  await carmen('PUT', '/phone/report', {
    planVersion: plan.version,
    remindersAllowed: true,
    exactAlarmsAllowed: true,
    remindersUntil: plan.until,
    clock: now,
    utcOffsetMin: plan.utcOffsetMin,
    language: 'en',
  });
}
