import { onTestFinished } from 'vitest';

import { createFamily } from './families.ts';
import { startTestServer } from './test-server.ts';

/** A test server that stops when the test ends. */
export async function newServer(options) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  return server;
}

export async function newFamily({ now, ...relativeFields } = {}) {
  return createFamily(await newServer({ now }), relativeFields);
}

/** A family in UTC, three hours before the first dose of a daily medication. */
export async function familyWithDoseAt(instant, medicationFields = {}) {
  const family = await newFamily({ now: Date.parse(instant) - 3 * 60 * 60 * 1000 });
  const times = [instant.slice(11, 16)];
  const medication = await family.addMedication({ times, ...medicationFields });
  const [dose] = await family.dosesOn(instant.slice(0, 10));
  return { ...family, medication, dose };
}
