import { relativeInputSchema, type RelativeInput } from '@companion/core/relatives';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/device/services';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { useSchemaForm } from '@/ui/use-schema-form';

import { useChooseRelative } from './current-relative';
import { useRelativeCalls } from './queries';
import { RelativeFields } from './relative-fields';

export function AddRelativeScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const { locale, newId } = useServices();
  const calls = useRelativeCalls();
  const chooseRelative = useChooseRelative();
  const [id] = useState(newId);
  const form = useSchemaForm(relativeInputSchema, {
    displayName: '',
    timeZone: locale.timeZone,
    phone: '',
    glucoseUnit: 'mg/dL',
  });

  async function add(input: RelativeInput) {
    await calls.add({ ...input, id });
    chooseRelative(id);
    router.replace('/relative/link');
  }

  return (
    <FormScreen
      title={t`Add a relative`}
      form={form}
      submitLabel={t`Continue`}
      onSubmit={add}
      footer={
        <Button
          variant="quiet"
          label={t`Join with an invitation`}
          onPress={() => router.replace('/join')}
        />
      }
    >
      <RelativeFields control={form.control} />
    </FormScreen>
  );
}
