import { waitFor } from '@testing-library/react-native';

const { importFromServer } = globalThis.outsideJest;

/** A helper that runs in Node itself, outside Jest's sandbox. */
const outside =
  (file, name) =>
  async (...args) =>
    (await importFromServer(file))[name](...args);

export const addAppointment = outside('test/visits.ts', 'addAppointment');
export const appointmentsOf = outside('test/visits.ts', 'appointmentsOf');
export const fillReadings = outside('test/visits.ts', 'fillReadings');
export const summaryOf = outside('test/visits.ts', 'summaryOf');
export const takeTenAndMissTwo = outside('test/visits.ts', 'takeTenAndMissTwo');
export const printPdf = outside('../preview/test/print-pdf.ts', 'printPdf');
export const textOfPages = outside('../preview/test/print-pdf.ts', 'textOfPages');

export function calendarEventsOn(phone) {
  return [...phone.services.calendar.events.values()];
}

/** On the Health card screen. */
export async function photographCard(phone) {
  await phone.press('Take a photo');
  await phone.press('Take the photo');
  await phone.findByRole('button', { name: 'View large' });
}

/** On the Doctor summary screen. Gives what was handed to the share sheet. */
export async function shareSummary(phone, language = 'English') {
  await phone.press('Share as PDF');
  await phone.press(language);
  await phone.press('Share');
  await waitFor(() => expect(phone.services.sharing.pdfs).toHaveLength(1));
  return phone.services.sharing.pdfs[0];
}
