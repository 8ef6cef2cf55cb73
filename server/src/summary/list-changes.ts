import { isDeepStrictEqual } from 'node:util';

import { addDays, localDateOf } from '@companion/core/calendar';
import type { Prescription } from '@companion/core/medications';
import type { MedicationChange } from '@companion/core/summary';
import type { Selectable } from 'kysely';

import type { Tables } from '../database/database.ts';
import type { MedicationRow } from '../medications/tables.ts';
import type { Scope } from './scope.ts';

const SET_UP_DAYS = 7;

type Medication = MedicationRow & { hadDoses: boolean };
type Edit = Selectable<Tables['medicationChanges']>;

/**
 * What was started, changed or stopped, latest first. Each has the day on which it took effect,
 * which may not be the day on which it was typed in.
 */
export function listChanges(all: Medication[], edits: Edit[], scope: Scope): MedicationChange[] {
  const begun = all.filter((medication) => hasBegun(medication, scope));

  const changes = begun.flatMap((medication): MedicationChange[] => {
    const whileTaken = edits
      .filter(({ medicationId }) => medicationId === medication.id)
      .flatMap((edit) => changeOf(edit, scope));
    const start = startOf(medication, whileTaken, scope);
    const previous = begun.find((other) => continues(other, medication));
    const isContinued = begun.some((other) => continues(medication, other));
    return [
      previous ? { ...start, kind: 'changed', before: previous } : start,
      ...whileTaken,
      ...(isContinued ? [] : stopOf(medication, scope)),
    ];
  });

  return changes
    .filter(({ date }) => date >= scope.from && date <= scope.to)
    .filter(({ before, after }) => !before || differsInSubstance(before, after))
    .reverse()
    .sort((a, b) => b.date.localeCompare(a.date));
}

function hasBegun(medication: Medication, { today, timeZone }: Scope): boolean {
  if (medication.hadDoses) return true;
  if (!medication.deletedAt) return medication.startDate <= today;
  const deletedOn = localDateOf(medication.deletedAt, timeZone);
  const wasAMistake = deletedOn === localDateOf(medication.createdAt, timeZone);
  return !wasAMistake && medication.startDate <= deletedOn;
}

/** A step of a taper is one change to a doctor, though it is stored as two medications. */
function continues(earlier: Medication, later: Medication): boolean {
  return later.continuesId === earlier.id && earlier.endDate === addDays(later.startDate, -1);
}

function startOf(
  medication: Medication,
  laterChanges: MedicationChange[],
  { addedOn, timeZone }: Scope,
): MedicationChange {
  const atFirst = laterChanges.find(({ before }) => before)?.before ?? medication;
  // Moving the start back corrects it. Moving it forward only shifts the days of the doses.
  const date = atFirst.startDate < medication.startDate ? atFirst.startDate : medication.startDate;
  // Families begin by typing in what has been taken for years, and leave the start as "today".
  const isFromSetUp =
    date === localDateOf(medication.createdAt, timeZone) && date < addDays(addedOn, SET_UP_DAYS);
  return { date, kind: isFromSetUp ? 'recorded' : 'started', before: null, after: atFirst };
}

function changeOf({ kind, before, after, changedAt }: Edit, scope: Scope): MedicationChange[] {
  const date = localDateOf(changedAt, scope.timeZone);
  if (kind === 'started' || kind === 'stopped' || date < (before ?? after).startDate) return [];
  if (kind !== 'changed' || !before) return [{ date, kind, before: null, after }];
  return [...restartOf(before, after, date), { date, kind, before, after }];
}

/** New dates on a finished course leave a gap, of which the medication itself keeps no sign. */
function restartOf(
  before: Prescription,
  after: Prescription,
  editedOn: string,
): MedicationChange[] {
  const { endDate } = before;
  if (endDate === null || endDate >= editedOn) return [];
  const resumedOn = after.startDate > editedOn ? after.startDate : editedOn;
  const isStillOver = after.endDate !== null && after.endDate < resumedOn;
  if (isStillOver || resumedOn === addDays(endDate, 1)) return [];
  return [
    { date: endDate, kind: 'stopped', before: null, after: before },
    { date: resumedOn, kind: 'resumed', before: null, after },
  ];
}

function stopOf(medication: Medication, { today, timeZone }: Scope): MedicationChange[] {
  const { endDate, deletedAt } = medication;
  const deletedOn = deletedAt && localDateOf(deletedAt, timeZone);
  const date = endDate && endDate < (deletedOn ?? today) ? endDate : deletedOn;
  return date ? [{ date, kind: 'stopped', before: null, after: medication }] : [];
}

function differsInSubstance(before: Prescription, after: Prescription): boolean {
  const fields = ['name', 'doseText', 'times', 'weekdays', 'everyNDays', 'asNeeded'] as const;
  return fields.some((field) => !isDeepStrictEqual(before[field], after[field]));
}
