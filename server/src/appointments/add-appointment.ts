import type { Appointment, AppointmentInput } from '@companion/core/appointments';

import type { Database } from '../database/database.ts';
import { idInUse, Refusal } from '../refusal.ts';

const MAX_APPOINTMENTS = 5000;

export async function addAppointment(db: Database, input: AppointmentInput): Promise<Appointment> {
  const ofRelative = db.selectFrom('appointments').where('relativeId', '=', input.relativeId);

  const savedBefore =
    input.id && (await ofRelative.selectAll().where('id', '=', input.id).executeTakeFirst());
  if (savedBefore) return savedBefore;

  const { count } = await ofRelative
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count >= MAX_APPOINTMENTS) throw tooManyAppointments();

  return db
    .insertInto('appointments')
    .values(input)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(idInUse);
}

function tooManyAppointments(): Refusal {
  return new Refusal(
    409,
    'too_many_appointments',
    /* i18n */ 'A relative can have 5,000 appointments at most. Delete some past ones first.',
  );
}
