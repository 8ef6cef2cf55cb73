import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createFamily } from '../../test/families.ts';
import { newFamily } from '../../test/fixtures.ts';
import { addAppointment, appointmentsOf } from '../../test/visits.ts';

test('an appointment needs only a title and a start', async () => {
  const family = await newFamily();

  await addAppointment(family, { title: ' Dentist ', startAt: '2027-03-12T10:30:00+01:00' });

  expect(await appointmentsOf(family)).toMatchObject([
    { title: 'Dentist', startAt: '2027-03-12T09:30:00.000Z', durationMin: 30, place: null },
  ]);
});

test("a list's dates are the relative's, and it comes earliest first", async () => {
  const family = await newFamily({ timeZone: 'Asia/Tokyo' });
  await addAppointment(family, { title: 'Day after', startAt: '2027-03-12T15:00:00Z' });
  await addAppointment(family, { title: 'Last', startAt: '2027-03-12T14:59:00Z' });
  await addAppointment(family, { title: 'First', startAt: '2027-03-11T15:00:00Z' });
  await addAppointment(family, { title: 'Day before', startAt: '2027-03-11T14:59:00Z' });

  const listed = await appointmentsOf(family, 'from=2027-03-12&to=2027-03-12');

  expect(listed).toMatchObject([{ title: 'First' }, { title: 'Last' }]);
});

test('a create that is sent twice at once saves once', async () => {
  const family = await newFamily();
  const id = randomUUID();

  await Promise.all([addAppointment(family, { id }), addAppointment(family, { id })]);

  expect(await appointmentsOf(family)).toMatchObject([{ id }]);
});

test('an edit takes the record as it was read', async () => {
  const family = await newFamily();
  const read = await addAppointment(family, { place: 'Room 4' });

  await family.caregiver.put(`/appointments/${read.id}`, { ...read, title: 'Dentist', place: '' });

  expect(await appointmentsOf(family)).toEqual([{ ...read, title: 'Dentist', place: null }]);
});

test('deleting one appointment leaves the others', async () => {
  const family = await newFamily();
  const { id } = await addAppointment(family);
  await addAppointment(family, { title: 'Dentist' });

  await family.caregiver.delete(`/appointments/${id}`);

  expect(await appointmentsOf(family)).toMatchObject([{ title: 'Dentist' }]);
});

test("adding, editing and deleting each give the relative's plan a new version", async () => {
  const family = await newFamily();
  const version = family.server.db.selectFrom('relatives').select('planVersion');
  const before = await version.executeTakeFirst();

  const added = await addAppointment(family);
  await family.caregiver.put(`/appointments/${added.id}`, { ...added, title: 'Dentist' });
  await family.caregiver.delete(`/appointments/${added.id}`);

  expect(await version.executeTakeFirst()).toEqual({ planVersion: before.planVersion + 3 });
});

test.each([
  ['POST', () => '/appointments', 409],
  ['PUT', (id) => `/appointments/${id}`, 404],
  ['DELETE', (id) => `/appointments/${id}`, 404],
])("%s with another family's appointment id changes nothing", async (method, pathOf, status) => {
  const family = await newFamily();
  const theirs = await addAppointment(family);
  const other = await createFamily(family.server);
  const body = { ...theirs, relativeId: other.relative.id, title: 'Ours' };

  const answer = await other.caregiver.send(method, pathOf(theirs.id), body);

  expect(answer.status).toBe(status);
  expect(await appointmentsOf(family)).toEqual([theirs]);
});

test.each([
  ['title', '   '],
  ['title', 'x'.repeat(81)],
  ['startAt', '2027-03-12T09:30'],
  ['durationMin', 0],
])('a bad %s is refused, and named', async (field, value) => {
  const family = await newFamily();

  const adding = addAppointment(family, { [field]: value });

  await expect(adding).rejects.toThrow(new RegExp(`400 .*"field":"${field}"`));
});

test('a relative can have 5,000 appointments at most', async () => {
  const family = await newFamily();
  await sql`
    insert into appointments (relative_id, title, start_at, duration_min)
    select ${family.relative.id}, 'Dialysis', '2026-01-01', 30 from generate_series(1, 5000)
  `.execute(family.server.db);

  await expect(addAppointment(family)).rejects.toThrow(/409 .*too_many_appointments/);
});
