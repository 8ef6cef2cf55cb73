import {
  EVERY_WEEKDAY,
  isSomeWeekdays,
  medicationInputSchema,
  MISSED_AFTER_MIN,
  type Medication,
  type MedicationInput,
} from '@companion/core/medications';
import { z } from 'zod';

import type { Format } from '@/ui/format';
import type { SchemaForm } from '@/ui/use-schema-form';

/** What the form holds. Numbers are text, as typed, and each frequency keeps its own fields. */
export interface MedicationValues {
  id: string;
  relativeId: string;
  name: string;
  labelRef: string | null;
  doseText: string;
  frequency: 'daily' | 'weekdays' | 'interval' | 'asNeeded';
  weekdays: number[];
  everyNDays: string;
  times: string[];
  startDate: string;
  endDate: string | null;
  notes: string;
  missedAfterMin: number;
  stockCount: string;
  unitsPerDose: string;
  paused: boolean;
}

export type MedicationForm = SchemaForm<MedicationValues, MedicationInput>;

export const medicationFormSchema = z.transform(asSent).pipe(medicationInputSchema);

function asSent(values: MedicationValues): z.input<typeof medicationInputSchema> {
  const { frequency } = values;
  return {
    ...values,
    asNeeded: frequency === 'asNeeded',
    times: frequency === 'asNeeded' ? [] : values.times,
    weekdays: frequency === 'weekdays' ? values.weekdays : EVERY_WEEKDAY,
    everyNDays: frequency === 'interval' ? values.everyNDays : null,
    stockCount: values.stockCount.trim() || null,
    unitsPerDose: values.unitsPerDose.trim() || undefined,
  };
}

export const BLANK: Omit<MedicationValues, 'id' | 'relativeId' | 'startDate'> = {
  name: '',
  labelRef: null,
  doseText: '',
  frequency: 'daily',
  weekdays: [],
  everyNDays: '2',
  times: ['08:00'],
  endDate: null,
  notes: '',
  missedAfterMin: MISSED_AFTER_MIN.usual,
  stockCount: '',
  unitsPerDose: '1',
  paused: false,
};

export function valuesOf(medication: Medication, format: Format): MedicationValues {
  const frequency = frequencyOf(medication);
  return {
    id: medication.id,
    relativeId: medication.relativeId,
    name: medication.name,
    labelRef: medication.labelRef,
    doseText: medication.doseText,
    frequency,
    weekdays: frequency === 'weekdays' ? medication.weekdays : BLANK.weekdays,
    everyNDays: frequency === 'interval' ? String(medication.everyNDays) : BLANK.everyNDays,
    times: frequency === 'asNeeded' ? BLANK.times : medication.times,
    startDate: medication.startDate,
    endDate: medication.endDate,
    notes: medication.notes ?? '',
    missedAfterMin: medication.missedAfterMin,
    stockCount: medication.stockLeft === null ? '' : format.number(medication.stockLeft),
    unitsPerDose: format.number(medication.unitsPerDose),
    paused: medication.paused,
  };
}

function frequencyOf({ asNeeded, everyNDays, weekdays }: Medication) {
  if (asNeeded) return 'asNeeded';
  if ((everyNDays ?? 1) > 1) return 'interval';
  return isSomeWeekdays(weekdays) ? 'weekdays' : 'daily';
}
