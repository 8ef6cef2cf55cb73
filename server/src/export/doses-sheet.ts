import { localDateOf, localTimeOf } from '@companion/core/calendar';
import type { Dose } from '@companion/core/doses';

import { type Sheet, sheetOf, type SheetSource } from './sheet.ts';

export async function dosesSheet(source: SheetSource): Promise<Sheet> {
  const { relative, words } = source;
  const { timeZone } = relative;
  const dateAndTime = (instant: string) =>
    `${localDateOf(instant, timeZone)} ${localTimeOf(instant, timeZone)}`;

  function markedBy(dose: Pick<Dose, 'status' | 'source' | 'markedByName'>) {
    if (dose.status === 'pending' || dose.status === 'missed') return null;
    if (dose.source === 'relative') return relative.displayName;
    return dose.markedByName ?? words.formerCaregiver;
  }

  return sheetOf(await dosesSoFar(source), [
    [words.date, (dose) => dose.localDate],
    [words.time, (dose) => dose.localTime],
    [words.medication, (dose) => dose.name],
    [words.dose, (dose) => dose.doseText],
    [words.status, (dose) => words.doseStatus[dose.status]],
    [`${words.takenAt} (${timeZone})`, (dose) => dose.confirmedAt && dateAndTime(dose.confirmedAt)],
    [words.markedBy, markedBy],
    [words.asNeeded, (dose) => (dose.asNeeded ? words.yes : words.no)],
    [words.skipReason, (dose) => dose.skipReason],
  ]);
}

function dosesSoFar({ db, relative, now }: SheetSource) {
  return db
    .selectFrom('doses')
    .leftJoin('caregivers', 'caregivers.id', 'doses.markedBy')
    .select(['localDate', 'localTime', 'name', 'doseText', 'asNeeded', 'status', 'confirmedAt'])
    .select(['source', 'skipReason', 'caregivers.displayName as markedByName'])
    .where('relativeId', '=', relative.id)
    .where((eb) => eb('scheduledAt', '<=', now).or('status', '<>', 'pending'))
    .orderBy('scheduledAt')
    .orderBy('name')
    .execute();
}
