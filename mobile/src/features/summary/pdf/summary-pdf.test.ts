import { createLocale } from '../../../../dev/locale';
import { newFamily, stopServers } from '../../../../test/server';
import {
  addAppointment,
  fillReadings,
  printPdf,
  summaryOf,
  takeTenAndMissTwo,
  textOfPages,
} from '../../../../test/visits';
import { summaryPdf } from './summary-pdf';

afterEach(stopServers);

async function pagesOf(family, { language = 'en', dates } = {}) {
  const pdf = summaryPdf(await summaryOf(family, dates), language, createLocale(language, 'UTC'));
  return textOfPages(await printPdf(pdf));
}

async function familyWithAFullYear(medicationFields) {
  const family = await newFamily();
  const numbers = Array.from({ length: 20 }, (_, index) => index + 10);
  await Promise.all(
    numbers.map((number) =>
      family.addMedication({ startDate: '2027-03-01', ...medicationFields(number) }),
    ),
  );
  await fillReadings(family, { count: 1092, hoursApart: 8 });
  await addAppointment(family);
  return family;
}

const A_YEAR = 'from=2026-03-02&to=2027-03-01';

test("one page answers a doctor's questions", async () => {
  const family = await newFamily({ timeZone: 'Europe/Madrid', glucoseUnit: 'mmol/L' });
  const { caregiver, relative } = family;
  await takeTenAndMissTwo(family);
  const [metformin] = await caregiver.get(`/medications?relativeId=${relative.id}`);
  await caregiver.put(`/medications/${metformin.id}`, { ...metformin, doseText: '1000 mg' });
  await family.addMedication({ name: 'Fentanyl', doseText: '1 patch', everyNDays: 3 });
  await fillReadings(family, { count: 2, hoursApart: 24 });
  await addAppointment(family, { startAt: '2027-03-20T09:30:00Z', place: 'Health centre' });

  const pages = await pagesOf(family);

  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('Carmen Doctor summary · Feb 12, 2027 – Mar 13, 2027');
  expect(pages[0]).toContain('Fentanyl 1 patch Every 3 days at 09:00 —');
  expect(pages[0]).toContain('Metformin 1000 mg Every day at 09:00 83% 10 of 12');
  expect(pages[0]).toContain('Metformin · Changed Mar 13, 2027 · 850 mg → 1000 mg');
  expect(pages[0]).toContain('All readings 5.4 5.6 5.8 2 Fasting 5.4 5.4 5.4 1');
  expect(pages[0]).toContain('Systolic 127 131 134 2 Diastolic 73 75 76 2 Pulse 61 62 62 2');
  expect(pages[0]).toContain('Cardiology · Mar 20, 2027 · 10:30 · Health centre');
});

test('skipped doses, doses taken as needed and a hold stand apart from the 83%', async () => {
  const family = await newFamily();
  const { caregiver, relative } = family;
  const pending = await takeTenAndMissTwo(family);
  await caregiver.post(`/doses/${pending.id}/skip`, { reason: 'Blood test' });
  const { id } = await family.addMedication({
    name: 'Paracetamol',
    doseText: '1 g',
    asNeeded: true,
  });
  await caregiver.post(`/medications/${id}/doses`, { confirmedAt: '2027-03-12T08:00:00Z' });
  await caregiver.post(`/medications/${id}/doses`, { confirmedAt: '2027-03-12T20:00:00Z' });
  await caregiver.put('/hold', { relativeId: relative.id, held: true });

  const [page] = await pagesOf(family);

  expect(page).toContain('83% Adherence (self-reported)');
  expect(page).toContain('Skipped doses Metformin · 850 mg · Blood test · Mar 13');
  expect(page).toContain('Taken as needed Paracetamol · 1 g · Mar 12 (×2)');
  expect(page).toContain('All medications have been on hold since Mar 13, 2027.');
});

test('a medicine named <b>&"x stays text, and so does a name that would end a style', async () => {
  const family = await newFamily({ displayName: "'}</style><i>" });
  await family.addMedication({ name: '<b>&"x', startDate: '2027-03-01' });

  const [page] = await pagesOf(family);

  expect(page).toContain('<b>&"x 850 mg Every day at 09:00');
  expect(page).toContain('<b>&"x · First recorded Mar 1, 2027');
  expect(page).toContain("'}</style><i> Doctor summary");
});

test.each([
  ['en', 'Systolic 120 135 149 1092'],
  ['es', 'Sistólica 120 135 149 1092'],
])('20 medicines and a year of readings still fit the first page (%s)', async (language, row) => {
  const family = await familyWithAFullYear((number) => ({ name: `Medicine ${number}` }));

  const [first] = await pagesOf(family, { language, dates: A_YEAR });

  expect(first.match(/Medicine \d\d 850 mg/g)).toHaveLength(20);
  expect(first).toContain('Cardiology');
  expect(first).toContain(row);
});

test('a table that runs on repeats its head, and splits neither a row nor the readings', async () => {
  const family = await familyWithAFullYear((number) => ({
    name: `Begins${number} ${'prolonged release '.repeat(3)}tablets ends${number}`,
  }));

  const pages = await pagesOf(family, { dates: A_YEAR });

  const wholeNames = pages.flatMap((page) => page.match(/Begins(\d\d)[a-z ]+\1 850 mg/g) ?? []);
  expect(wholeNames).toHaveLength(20);
  expect(pages[1]).toContain('Current medications Dose Schedule');
  expect(pages[1]).toMatch(/Glucose mg\/dL.*All readings.*Blood pressure mmHg.*Pulse/);
});

test.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['ES', 'a4'],
  [null, 'a4'],
])('in region %s the paper is %s, whatever the language', async (region, paper) => {
  const summary = await summaryOf(await newFamily());

  expect(summaryPdf(summary, 'es', { ...createLocale('en', 'UTC'), region }).paper).toBe(paper);
});
