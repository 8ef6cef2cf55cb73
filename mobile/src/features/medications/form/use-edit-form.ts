import type { Medication, MedicationInput, SavedMedication } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { hasCode } from '@/api/api-error';
import { useRelative } from '@/features/relatives/current-relative';
import { useFormat } from '@/ui/use-format';
import { useSchemaForm } from '@/ui/use-schema-form';

import { useEditMedication, useMedications } from '../queries';
import { changesInWords, mergeEdits } from './their-changes';
import { medicationFormSchema, valuesOf } from './values';

/**
 * The form of a saved medication. If someone else has changed it meanwhile, the save fails, their
 * changes are brought into the form and listed, and the next save goes through.
 */
export function useEditForm(medication: Medication) {
  const { i18n } = useLingui();
  const format = useFormat(useRelative().timeZone);
  const medications = useMedications();
  const edit = useEditMedication(medication.id);
  const [opened, setOpened] = useState(medication);
  const [theirChanges, setTheirChanges] = useState<string[] | null>(null);
  const openedValues = valuesOf(opened, format);
  const form = useSchemaForm(medicationFormSchema, openedValues);

  async function bringInTheirChanges() {
    const { data } = await medications.refetch({ throwOnError: true });
    const theirs = data?.find(({ id }) => id === opened.id);
    if (!theirs) return;

    const merged = mergeEdits(openedValues, form.getValues(), valuesOf(theirs, format));
    form.reset(merged, { keepDefaultValues: true });
    setTheirChanges(changesInWords(opened, theirs, i18n, format));
    setOpened(theirs);
  }

  async function save(input: MedicationInput): Promise<SavedMedication> {
    // Sending back the count that was shown would return the doses taken since to the box.
    const isRecounted = form.getValues('stockCount') !== openedValues.stockCount;
    const stockCount = isRecounted ? input.stockCount : undefined;
    try {
      const saved = await edit.mutateAsync({ ...input, stockCount, version: opened.version });
      // Whichever button saved it, leaving must not ask about discarding.
      form.reset(form.getValues());
      return saved;
    } catch (error) {
      if (hasCode(error, 'changed_meanwhile')) await bringInTheirChanges();
      throw error;
    }
  }

  return { form, save, opened, theirChanges };
}
