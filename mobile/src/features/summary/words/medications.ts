import type { Prescription } from '@companion/core/medications';
import type { MedicationChange, Summary, SummaryMedication } from '@companion/core/summary';
import { msg, plural } from '@lingui/core/macro';

import { scheduleInWords } from '@/features/medications/schedule-in-words';

import { percentInWords } from './adherence';
import { joined, type Entry, type Wording } from './wording';

export type MedicationLine = ReturnType<typeof medicationLine>;

export function medicationLines({ medications }: Summary, wording: Wording) {
  const toLine = (medication: SummaryMedication) => medicationLine(medication, wording);
  return {
    current: medications.filter(({ state }) => state !== 'stopped').map(toLine),
    stopped: medications.filter(({ state }) => state === 'stopped').map(toLine),
  };
}

function medicationLine(medication: SummaryMedication, wording: Wording) {
  const { id, name, doseText } = medication;
  return {
    id,
    name,
    doseText,
    schedule: scheduleInWords(medication, wording.i18n, wording.format),
    standing: standingInWords(medication, wording),
    hadDueDoses: medication.taken + medication.missed > 0,
    percent: percentInWords(medication, wording),
    counts: countsInWords(medication, wording),
  };
}

function standingInWords({ state, startDate, endDate }: SummaryMedication, wording: Wording) {
  const { i18n, format } = wording;
  if (state === 'paused') return i18n._(msg({ message: 'Paused', context: 'summary' }));
  if (state === 'upcoming') {
    const date = format.date(startDate);
    return i18n._(msg({ message: `Starts ${date}`, context: 'summary' }));
  }
  if (state === 'stopped' || !endDate) return null;
  const date = format.date(endDate);
  return i18n._(msg({ message: `Until ${date}`, context: 'summary' }));
}

function countsInWords(medication: SummaryMedication, { i18n }: Wording): string {
  const { taken, skipped, takenAsNeeded } = medication;
  const due = taken + medication.missed;
  return joined(
    due > 0 && i18n._(msg({ message: `${taken} of ${due}`, context: 'summary' })),
    skipped > 0 &&
      i18n._(msg({ message: plural(skipped, { one: '# skipped', other: '# skipped' }) })),
    takenAsNeeded > 0 &&
      i18n._(
        msg({ message: plural(takenAsNeeded, { one: 'Taken once', other: 'Taken # times' }) }),
      ),
  );
}

export function changeEntry(change: MedicationChange, wording: Wording): Entry {
  const { before, after, kind } = change;
  const date = wording.format.date(change.date);
  const happened = {
    recorded: msg({ message: `First recorded ${date}`, context: 'summary' }),
    started: msg({ message: `Started ${date}`, context: 'summary' }),
    changed: msg({ message: `Changed ${date}`, context: 'summary' }),
    paused: msg({ message: `Paused ${date}`, context: 'summary' }),
    resumed: msg({ message: `Resumed ${date}`, context: 'summary' }),
    stopped: msg({ message: `Stopped ${date}`, context: 'summary' }),
  };
  const what = before ? differences(before, after, wording) : [after.doseText];
  return { title: after.name, detail: joined(wording.i18n._(happened[kind]), ...what) };
}

function differences(before: Prescription, after: Prescription, { i18n, format }: Wording) {
  const pairs: [string, string][] = [
    [before.name, after.name],
    [before.doseText, after.doseText],
    [scheduleInWords(before, i18n, format), scheduleInWords(after, i18n, format)],
  ];
  return pairs.filter(([was, is]) => was !== is).map(([was, is]) => `${was} → ${is}`);
}
