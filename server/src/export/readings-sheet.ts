import { localDateOf, localTimeOf } from '@companion/core/calendar';
import { glucoseIn } from '@companion/core/glucose';

import { type Sheet, sheetOf, type SheetSource } from './sheet.ts';

export async function readingsSheet({ db, relative, words }: SheetSource): Promise<Sheet> {
  const { timeZone, glucoseUnit } = relative;
  const readings = await db
    .selectFrom('readings')
    .leftJoin('caregivers', 'caregivers.id', 'readings.enteredById')
    .selectAll('readings')
    .select('caregivers.displayName as enteredByName')
    .where('relativeId', '=', relative.id)
    .orderBy('takenAt')
    .orderBy('type')
    .execute();

  function enteredBy(reading: (typeof readings)[number]) {
    if (reading.enteredBy === 'relative') return relative.displayName;
    return reading.enteredByName ?? words.formerCaregiver;
  }

  return sheetOf(readings, [
    [words.date, (reading) => localDateOf(reading.takenAt, timeZone)],
    [`${words.time} (${timeZone})`, (reading) => localTimeOf(reading.takenAt, timeZone)],
    [
      `${words.glucose} (${glucoseUnit})`,
      (reading) => reading.glucoseMgDl && glucoseIn(glucoseUnit, reading.glucoseMgDl),
    ],
    [words.systolic, (reading) => reading.systolic],
    [words.diastolic, (reading) => reading.diastolic],
    [words.pulse, (reading) => reading.pulse],
    [words.context, (reading) => reading.context && words.contexts[reading.context]],
    [words.enteredBy, enteredBy],
  ]);
}
