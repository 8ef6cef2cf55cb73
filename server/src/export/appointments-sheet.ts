import { localDateOf, localTimeOf } from '@companion/core/calendar';

import { type Sheet, sheetOf, type SheetSource } from './sheet.ts';

export async function appointmentsSheet({ db, relative, words }: SheetSource): Promise<Sheet> {
  const { timeZone } = relative;
  const appointments = await db
    .selectFrom('appointments')
    .selectAll()
    .where('relativeId', '=', relative.id)
    .orderBy('startAt')
    .execute();

  return sheetOf(appointments, [
    [words.date, (appointment) => localDateOf(appointment.startAt, timeZone)],
    [`${words.time} (${timeZone})`, (appointment) => localTimeOf(appointment.startAt, timeZone)],
    [words.appointment, (appointment) => appointment.title],
    [words.place, (appointment) => appointment.place],
    [words.duration, (appointment) => appointment.durationMin],
    [words.notes, (appointment) => appointment.notes],
  ]);
}
