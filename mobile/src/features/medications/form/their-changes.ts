import type { Medication } from '@companion/core/medications';
import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Format } from '@/ui/format';

import { scheduleInWords } from '../schedule-in-words';
import type { MedicationValues } from './values';

interface Fact {
  label: MessageDescriptor;
  of: (medication: Medication) => string | null;
}

/** Their version, with whatever was typed here since `opened` laid over it. */
export function mergeEdits(
  opened: MedicationValues,
  typed: MedicationValues,
  theirs: MedicationValues,
): MedicationValues {
  const untouched = new Set(Object.entries(opened).map((entry) => JSON.stringify(entry)));
  const edits = Object.entries(typed).filter((entry) => !untouched.has(JSON.stringify(entry)));
  return { ...theirs, ...Object.fromEntries(edits) };
}

/** A line for each thing that differs, such as "Dose: now 1000 mg (was 850 mg)". */
export function changesInWords(was: Medication, is: Medication, i18n: I18n, format: Format) {
  const none = i18n._(msg({ context: 'a field', message: 'blank' }));

  return factsOf(i18n, format).flatMap(({ label, of }) => {
    const field = i18n._(label);
    const before = of(was) ?? none;
    const after = of(is) ?? none;
    return before === after ? [] : [i18n._(msg`${field}: now ${after} (was ${before})`)];
  });
}

function factsOf(i18n: I18n, format: Format): Fact[] {
  const inMinutes = (minutes: number) => i18n._(msg`${minutes} minutes`);
  const paused = i18n._(msg({ context: 'a medication', message: 'paused' }));
  const active = i18n._(msg({ context: 'a medication', message: 'active' }));

  return [
    { label: msg`Name`, of: (it) => it.name },
    { label: msg({ context: 'amount', message: 'Dose' }), of: (it) => it.doseText },
    { label: msg`How often`, of: (it) => scheduleInWords(it, i18n, format) },
    { label: msg`First day`, of: (it) => format.date(it.startDate) },
    { label: msg`Last day`, of: (it) => it.endDate && format.date(it.endDate) },
    { label: msg`Notes`, of: (it) => it.notes },
    { label: msg`Missed after`, of: (it) => inMinutes(it.missedAfterMin) },
    {
      label: msg`Units left`,
      of: (it) => (it.stockLeft === null ? null : format.number(it.stockLeft)),
    },
    { label: msg`Units a dose`, of: (it) => format.number(it.unitsPerDose) },
    { label: msg`Status`, of: (it) => (it.paused ? paused : active) },
  ];
}
