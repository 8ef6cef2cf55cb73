import type { SentReading } from '@companion/core/readings';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/device/services';
import { HealthGate } from '@/features/navigation/health-gate';
import { useRelative } from '@/features/relatives/current-relative';
import { useToast } from '@/ui/toast';

import { useAddReading, useCorrectReading } from '../queries';
import { useShownType } from '../use-shown-type';
import { ReadingForm } from './reading-form';

export function NewReadingScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Add a reading`} pushed>
      <NewReading />
    </HealthGate>
  );
}

function NewReading() {
  const { t } = useLingui();
  const { clock, newId } = useServices();
  const router = useRouter();
  const toast = useToast();
  const relativeId = useRelative().id;
  const type = useShownType();
  const [draft] = useState(() => ({
    id: newId(),
    relativeId,
    type,
    takenAt: clock.now().toISOString(),
  }));
  const add = useAddReading();
  const correct = useCorrectReading(draft.id);
  const isRetry = add.isError || correct.isError;

  async function save(reading: SentReading) {
    await add.mutateAsync(reading);
    // The try that failed may have arrived all the same, with values that were changed since.
    if (isRetry) await correct.mutateAsync(reading);
    toast(t`Reading saved`);
    router.dismissTo({ pathname: '/readings', params: { type: reading.type } });
  }

  return <ReadingForm title={t`Add a reading`} draft={draft} isNew onSubmit={save} />;
}
