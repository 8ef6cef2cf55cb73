import { expect, test } from 'vitest';

import { signUp } from '../../test/families.ts';
import { newFamily } from '../../test/fixtures.ts';
import { familyAtNoon, GLUCOSE, PRESSURE } from '../../test/readings.ts';
import { addAppointment } from '../../test/visits.ts';

const timeZone = 'Europe/Madrid';

async function exportedLines({ caregiver, relative }, query) {
  const { text } = await caregiver.get(`/export?relativeId=${relative.id}&${query}`);
  return text.trim().split('\r\n');
}

test("doses so far are listed in the relative's time, with who marked each", async () => {
  const family = await newFamily({ timeZone });
  const sibling = await family.addSibling();
  await family.addMedication({ times: ['09:00', '13:00', '17:00', '21:00'] });
  const painkiller = await family.addMedication({
    name: 'Paracetamol',
    doseText: '1 g',
    asNeeded: true,
  });
  const [taken, skipped] = await family.dosesOn('2027-03-01');
  await family.clock.advanceTo('2027-03-01T18:00:00Z');

  await family.relativePhone.confirm(taken, '2027-03-01T08:05:00Z');
  await sibling.post(`/doses/${skipped.id}/skip`, { reason: 'Blood test' });
  await family.caregiver.post(`/medications/${painkiller.id}/doses`, {
    confirmedAt: '2027-03-01T17:30:00Z',
  });

  expect(await exportedLines(family, 'kind=doses')).toEqual([
    'Date,Time,Medication,Dose,Status,Taken at (Europe/Madrid),Marked by,As needed,Reason for skipping',
    '2027-03-01,09:00,Metformin,850 mg,Taken,2027-03-01 09:05,Carmen,No,',
    '2027-03-01,13:00,Metformin,850 mg,Skipped,,Pablo,No,Blood test',
    '2027-03-01,17:00,Metformin,850 mg,Missed,,,No,',
    '2027-03-01,18:30,Paracetamol,1 g,Taken,2027-03-01 18:30,Lucía,Yes,',
  ]);
});

test("readings come in the relative's unit, in Spanish, with a decimal comma", async () => {
  const family = await familyAtNoon({ timeZone, glucoseUnit: 'mmol/L' });
  await family.add({ ...GLUCOSE, context: 'afterMeal', takenAt: '2027-02-28T23:30:00Z' });
  await family.relativePhone.post('/readings', {
    ...PRESSURE,
    pulse: 72,
    relativeId: family.relativeId,
  });

  expect(await exportedLines(family, 'kind=readings&language=es&decimalMark=comma')).toEqual([
    'Fecha;Hora (Europe/Madrid);Glucosa (mmol/L);Sistólica (mmHg);Diastólica (mmHg);Pulso;Contexto;Anotada por',
    '2027-03-01;00:30;"6,2";;;;Después de comer;Lucía',
    '2027-03-01;10:00;;130;85;72;;Carmen',
  ]);
});

test('medications are listed with each kind of schedule', async () => {
  const family = await newFamily();
  await family.addMedication({ name: '=Daily', times: ['08:00', '20:00'], stockCount: 9.5 });
  await family.addMedication({ name: 'Fentanyl', everyNDays: 3, notes: 'Left arm' });
  await family.addMedication({ name: 'Paracetamol', asNeeded: true });
  await family.addMedication({ name: 'Warfarin', weekdays: [1, 7] });

  expect(await exportedLines(family, 'kind=medications')).toEqual([
    'Medication,Dose,Days,Times,Start,End,Status,Missed after (minutes),Units left,Notes',
    `'=Daily,850 mg,Every day,"08:00, 20:00",2027-01-01,,Active,60,9.5,`,
    'Fentanyl,850 mg,Every 3 days,09:00,2027-01-01,,Active,60,,Left arm',
    'Paracetamol,850 mg,As needed,,2027-01-01,,Active,,,',
    'Warfarin,850 mg,"Mon, Sun",09:00,2027-01-01,,Active,60,,',
  ]);
});

test('medications that are not being taken say why', async () => {
  const family = await newFamily();
  const deleted = await family.addMedication({ name: 'A' });
  await family.addMedication({ name: 'B', endDate: '2027-02-01' });
  await family.addMedication({ name: 'C', paused: true });
  await family.addMedication({ name: 'D' });
  await family.caregiver.delete(`/medications/${deleted.id}`);
  await family.caregiver.put('/hold', { relativeId: family.relative.id, held: true });

  const lines = await exportedLines(family, 'kind=medications');

  expect(lines.map((line) => line.split(',')[6]).join()).toBe(
    'Status,Deleted,Ended,Paused,On hold',
  );
});

test("appointments are listed in the relative's time", async () => {
  const family = await newFamily({ timeZone });
  await addAppointment(family, { place: 'Health centre', notes: 'Bring the list' });

  expect(await exportedLines(family, 'kind=appointments')).toEqual([
    'Date,Time (Europe/Madrid),Appointment,Place,Duration (minutes),Notes',
    '2027-03-12,10:30,Cardiology,Health centre,30,Bring the list',
  ]);
});

test("another family's records are not exported", async () => {
  const { server, relative } = await newFamily();
  const stranger = await signUp(server);

  const { status } = await stranger.send('GET', `/export?relativeId=${relative.id}&kind=doses`);

  expect(status).toBe(404);
});
