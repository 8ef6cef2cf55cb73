import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createFamily } from '../families.ts';
import { GLUCOSE } from '../readings.ts';
import { START } from '../test-server.ts';

const PAUSE_MS = 150;

/** Nobody confirms this family's Metformin at 09:00. `toTap` are its other doses. */
export async function enrolFamily(server) {
  const family = await createFamily(server);
  const token = `ExponentPushToken[${family.caregiver.id}]`;
  await family.caregiver.put('/push-registration', { token, language: 'en' });
  await family.addMedication({ name: 'Metformin', times: ['09:00'] });
  const times = ['12:00', '14:00', '16:00', '18:00', '20:00', '22:00'];
  await family.addMedication({ name: 'Levodopa', times });
  const doses = await family.dosesOn('2027-03-01', '2027-03-02');
  return { ...family, toTap: doses.filter(({ name }) => name === 'Levodopa') };
}

/**
 * Eight families who keep tapping and saving readings, through the running processes in turn. A tap
 * is sent until it is acknowledged, as a phone's outbox does; after the last, they are all replayed.
 */
export async function startLoad({ running, cleanUp }) {
  const families = await Promise.all(Array.from({ length: 8 }, () => enrolFamily(running()[0])));
  const acknowledged = { taps: [], readings: [] };
  const statuses = new Set();
  let turn = 0;
  let isStopped = false;

  async function post({ token }, path, body) {
    const server = running()[turn++ % running().length];
    const sending = server?.client(token).send('POST', path, body);
    const answer = await sending?.catch(() => undefined);
    if (answer) statuses.add(answer.status);
    await sleep(PAUSE_MS);
    return answer?.status < 300;
  }

  async function keepWriting({ caregiver, relative, relativePhone, toTap }) {
    for (let tapped = 0; !isStopped;) {
      const dose = toTap[tapped % toTap.length];
      const tap = { confirmedAt: dose.scheduledAt, shown: dose };
      if (await post(relativePhone, `/doses/${dose.id}/confirm`, tap)) {
        acknowledged.taps.push(dose.id);
        tapped += 1;
      }
      const reading = { ...GLUCOSE, id: randomUUID(), relativeId: relative.id, takenAt: START };
      if (await post(caregiver, '/readings', reading)) acknowledged.readings.push(reading.id);
    }
  }
  const writing = Promise.all(families.map(keepWriting));

  async function stop() {
    isStopped = true;
    await writing;
  }
  cleanUp.defer(stop);

  async function moreTaps() {
    const enough = acknowledged.taps.length + 2 * families.length;
    while (!isStopped && acknowledged.taps.length < enough) await sleep(PAUSE_MS);
  }
  await moreTaps();

  return {
    families,
    acknowledged,
    statuses,
    /** Stops once taps are getting through again. */
    finish: () => moreTaps().then(stop),
  };
}
