import type { Medication, MedicationInput } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';

import { DeleteMedication } from './delete-medication';
import { FollowUpRows } from './follow-up-rows';
import { MedicationFields } from './medication-fields';
import { OtherSteps } from './other-steps';
import { useEditForm } from './use-edit-form';
import { useLeave } from './use-leave';
import { useSaySaved } from './use-say-saved';
import { WithMedication } from './with-medication';

export function EditMedicationScreen() {
  const { t } = useLingui();
  const title = t`Edit medication`;

  return (
    <WithMedication title={title}>
      {(medication) => <EditForm title={title} medication={medication} />}
    </WithMedication>
  );
}

function EditForm({ title, medication }: { title: string; medication: Medication }) {
  const { t } = useLingui();
  const { form, save, opened, theirChanges } = useEditForm(medication);
  const saySaved = useSaySaved();
  const leave = useLeave();
  const { paused } = opened;
  const { isDirty, isSubmitting } = form.formState;

  const saveAndSay = (input: MedicationInput) => save(input).then(saySaved);
  const saveAndLeave = (input: MedicationInput) => saveAndSay(input).then(leave);
  const pauseLabel = isDirty ? t`Save and pause` : t`Pause`;
  const resumeLabel = isDirty ? t`Save and resume` : t`Resume`;

  function leaveWithoutAsking() {
    form.reset();
    leave();
  }

  const footer = (
    <>
      <OtherSteps step={opened} />
      <Button
        variant="secondary"
        icon={paused ? Play : Pause}
        label={paused ? resumeLabel : pauseLabel}
        disabled={isSubmitting}
        onPress={form.submit((input) => saveAndLeave({ ...input, paused: !paused }))}
      />
      <FollowUpRows form={form} onSave={saveAndSay} />
      <DeleteMedication medication={opened} onDeleted={leaveWithoutAsking} />
    </>
  );

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t`Save`}
      onSubmit={saveAndLeave}
      footer={footer}
    >
      {paused && (
        <Banner tone="warning" icon={Pause} text={t`Paused. Nothing rings until you resume it.`} />
      )}
      <MedicationFields form={form} />
      {theirChanges && <TheirChanges changes={theirChanges} />}
    </FormScreen>
  );
}

function TheirChanges({ changes }: { changes: string[] }) {
  const { t } = useLingui();
  const advice = t`The form now has their changes and yours. Where you both changed one thing, it has yours.`;
  const lines = [...changes.map((change) => `• ${change}`), advice];

  return <Banner tone="warning" title={t`Check, then save again`} text={lines.join('\n')} />;
}
