import { addDays } from '@companion/core/calendar';
import type { Medication, MedicationInput } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';
import { useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { hasCode } from '@/api/api-error';
import { useServices } from '@/device/services';
import { Banner } from '@/ui/banner';
import { FormScreen } from '@/ui/form-screen';
import { useFormat } from '@/ui/use-format';
import { useSchemaForm } from '@/ui/use-schema-form';

import { useAddMedication, useEditMedication } from '../queries';
import { MedicationFields } from './medication-fields';
import { useLeave } from './use-leave';
import { useSaySaved } from './use-say-saved';
import { medicationFormSchema, type MedicationForm, type MedicationValues } from './values';

interface Props {
  title: string;
  draft: Omit<MedicationValues, 'id'>;
  /** The medication that ends when this one starts. */
  continues?: Medication;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function NewMedicationForm({ title, draft, continues, children }: Props) {
  const { t } = useLingui();
  const [id] = useState(useServices().newId);
  const form = useSchemaForm(medicationFormSchema, { ...draft, id });
  const addOnce = useAddOnce(id, continues?.id);
  const saySaved = useSaySaved();
  const leave = useLeave();

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t`Save`}
      onSubmit={(input) => addOnce(input).then(saySaved).then(leave)}
    >
      {children}
      {continues && <TakesOver form={form} old={continues} />}
      <MedicationFields form={form} continuesId={continues?.id} />
    </FormScreen>
  );
}

/**
 * A try that got no answer may have been saved. The next one then answers with that record, so
 * whatever was corrected in between follows as an edit.
 */
function useAddOnce(id: string, continuesId?: string) {
  const add = useAddMedication(continuesId);
  const edit = useEditMedication(id);
  const mayBeSaved = useRef(false);

  return async (input: MedicationInput) => {
    try {
      const added = await add.mutateAsync(input);
      return mayBeSaved.current
        ? await edit.mutateAsync({ ...input, version: added.version })
        : added;
    } catch (error) {
      mayBeSaved.current ||= hasCode(error, 'unreachable') || hasCode(error, 'unexpected_answer');
      throw error;
    }
  };
}

function TakesOver({ form, old: { name, doseText } }: { form: MedicationForm; old: Medication }) {
  const { t } = useLingui();
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const date = useFormat().shortDate(addDays(startDate, -1));

  return (
    <Banner
      tone="brand"
      text={t`${name} (${doseText}) will end on ${date}. Then this dose takes over.`}
    />
  );
}
