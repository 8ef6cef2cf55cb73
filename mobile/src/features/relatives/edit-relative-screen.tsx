import {
  relativeChangesSchema,
  relativeInputSchema,
  type RelativeInput,
} from '@companion/core/relatives';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';

import { HealthGate } from '@/features/navigation/health-gate';
import { Banner } from '@/ui/banner';
import { FormScreen } from '@/ui/form-screen';
import { useSchemaForm } from '@/ui/use-schema-form';

import { useRelative } from './current-relative';
import { useRelativeCalls } from './queries';
import { RelativeFields } from './relative-fields';
import { useSaySaved } from './use-say-saved';

export function EditRelativeScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Details`} pushed>
      <DetailsForm />
    </HealthGate>
  );
}

function DetailsForm() {
  const { t } = useLingui();
  const router = useRouter();
  const saySaved = useSaySaved();
  const calls = useRelativeCalls();
  const { id, displayName, timeZone, phone, glucoseUnit } = useRelative();
  const form = useSchemaForm(relativeInputSchema, {
    displayName,
    timeZone,
    phone: phone ?? '',
    glucoseUnit,
  });
  const { dirtyFields } = form.formState;

  async function save(input: RelativeInput) {
    // The other fields are left out, since another caregiver may have changed them meanwhile.
    const edited = Object.entries(input).filter(([field]) => field in dirtyFields);
    saySaved(await calls.change(id, relativeChangesSchema.parse(Object.fromEntries(edited))));
    router.back();
  }

  const zoneNote = dirtyFields.timeZone && (
    <Banner
      tone="warning"
      text={t`Doses will keep their times of day, by the clocks there. One that would come too soon after the last is left out.`}
    />
  );

  return (
    <FormScreen title={t`Details`} form={form} submitLabel={t`Save`} onSubmit={save}>
      <RelativeFields control={form.control} zoneNote={zoneNote} />
    </FormScreen>
  );
}
