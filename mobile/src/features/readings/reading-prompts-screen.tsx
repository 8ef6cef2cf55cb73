import {
  MAX_PROMPTS_A_DAY,
  type ReadingPrompts,
  readingPromptsInputSchema,
} from '@companion/core/reading-prompts';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { HealthGate } from '@/features/navigation/health-gate';
import { useRelative } from '@/features/relatives/current-relative';
import { useZoneHint } from '@/features/relatives/use-zone-hint';
import { Card } from '@/ui/card';
import { FormScreen } from '@/ui/form-screen';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TimesField } from '@/ui/times-field';
import { useToast } from '@/ui/toast';
import { useSchemaForm } from '@/ui/use-schema-form';

import { useReadingPrompts, useSetReadingPrompts } from './queries';
import { useTypeOptions } from './use-type-options';

export function ReadingPromptsScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Ask for readings`} pushed>
      <SavedPrompts />
    </HealthGate>
  );
}

function SavedPrompts() {
  const { t } = useLingui();
  const prompts = useReadingPrompts();

  if (prompts.data) return <PromptsForm saved={prompts.data} />;
  return (
    <Screen title={t`Ask for readings`}>
      <Loaded query={prompts}>{() => null}</Loaded>
    </Screen>
  );
}

function PromptsForm({ saved }: { saved: ReadingPrompts }) {
  const { t } = useLingui();
  const router = useRouter();
  const toast = useToast();
  const { displayName: name } = useRelative();
  const zoneHint = useZoneHint();
  const types = useTypeOptions();
  const setPrompts = useSetReadingPrompts();
  const form = useSchemaForm(readingPromptsInputSchema, saved);
  const { control, reset } = form;
  const times = useWatch({ control });

  // The form opens on the copy that this phone kept, and someone else may have changed it since.
  useEffect(() => reset(saved, { keepDirtyValues: true }), [reset, saved]);

  async function save(prompts: ReadingPrompts) {
    await setPrompts.mutateAsync(prompts);
    toast(t`Times saved`);
    router.back();
  }

  return (
    <FormScreen title={t`Ask for readings`} form={form} submitLabel={t`Save`} onSubmit={save}>
      <Text tone="quiet">
        {t`At the times you add, ${name}'s phone asks for the reading on a large keypad. Medicine always comes first, and the question goes away if it is ignored.`}
      </Text>
      {types.map(({ value: type, label }) => (
        <Card key={type}>
          <TimesField
            control={control}
            name={type}
            label={label}
            hint={times[type]?.length ? zoneHint : t`Off until you add a time.`}
            most={MAX_PROMPTS_A_DAY}
          />
        </Card>
      ))}
    </FormScreen>
  );
}
