import { sql } from 'kysely';

export function addAppointment({ caregiver, relative }, fields = {}) {
  return caregiver.post('/appointments', {
    relativeId: relative.id,
    title: 'Cardiology',
    startAt: '2027-03-12T09:30:00Z',
    ...fields,
  });
}

export function appointmentsOf({ caregiver, relative }, dates = '') {
  return caregiver.get(`/appointments?relativeId=${relative.id}&${dates}`);
}

export function summaryOf({ caregiver, relative }, dates = '') {
  return caregiver.get(`/summary?relativeId=${relative.id}&${dates}`);
}

/** Leaves the clock early on 13 March, and gives that day's dose, which is still pending. */
export async function takeTenAndMissTwo(family, medicationFields = {}) {
  await family.addMedication(medicationFields);
  await family.clock.advanceTo('2027-03-13T06:00:00Z');
  const doses = await family.dosesOn('2027-03-01', '2027-03-13');
  for (const { id, scheduledAt } of doses.slice(0, 10)) {
    await family.caregiver.post(`/doses/${id}/confirm`, { confirmedAt: scheduledAt });
  }
  return doses[12];
}

/** One reading of each type every `hoursApart` hours, back from now. */
export function fillReadings({ server, relative }, { count, hoursApart }) {
  const series = sql`
    ${server.clock.now()}::timestamptz - n * ${hoursApart} * interval '1 hour', 'relative'
    from generate_series(1, ${count}::integer) as n`;
  return sql`
    insert into readings
      (relative_id, type, glucose_mg_dl, context, systolic, diastolic, pulse, taken_at, entered_by)
    select ${relative.id}::uuid, 'glucose', 90 + n * 7 % 60,
      (array['fasting', 'afterMeal', 'other'])[n % 4], null, null, null, ${series}
    union all
    select ${relative.id}::uuid, 'bloodPressure', null, null,
      120 + n * 7 % 30, 70 + n * 3 % 20, 60 + n % 20, ${series}
  `.execute(server.db);
}
