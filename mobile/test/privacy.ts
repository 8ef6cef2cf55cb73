import { waitFor } from '@testing-library/react-native';

import { openCaregiverPhone } from './phones';
import { addAppointment, photographCard } from './visits';

/** On More: presses a row, and answers its question. */
export async function confirmWithPassword(phone, row, button, password) {
  await phone.press(row);
  await phone.type('Your password', password);
  await phone.press(button);
}

/** A caregiver's phone, open at More, with a cached medication, a card photo and an alert. */
export async function phoneWithCopies(family, caregiver = family.caregiver) {
  await family.addMedication();
  await addAppointment(family);
  const phone = await openCaregiverPhone(
    { ...family, caregiver },
    { path: '/health-card', prepare: ({ push }) => push.grant() },
  );
  await photographCard(phone);
  await phone.reopen('/medications');
  await waitFor(async () => expect(await savedOn(phone)).toContain('Metformin'));
  phone.services.push.receive({ type: 'phone_silent', relativeId: family.relative.id });
  await phone.press('More', 'tab');
  return phone;
}

/** Every row of a phone's own database, as text. */
export async function savedOn({ services: { database } }) {
  const tables = await database.all("SELECT name FROM sqlite_master WHERE type = 'table'");
  const rows = await Promise.all(tables.map(({ name }) => database.all(`SELECT * FROM ${name}`)));
  return JSON.stringify(rows);
}

export function untilCopiesAreGone(phone) {
  return waitFor(async () => {
    expect(await savedOn(phone)).not.toMatch(/Metformin|Cardiology|\.jpg/);
    expect(phone.services.cardPhotos.fileNames.size).toBe(0);
    expect(await phone.services.push.displayed()).toEqual([]);
  });
}
