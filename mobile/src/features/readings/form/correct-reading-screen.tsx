import type { Reading, SentReading } from '@companion/core/readings';
import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import { HealthGate } from '@/features/navigation/health-gate';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { useToast } from '@/ui/toast';

import { useCorrectReading, useDeleteReading, useListedReading } from '../queries';
import { useReadingText } from '../use-reading-text';
import { ReadingForm } from './reading-form';

export function CorrectReadingScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Correct reading`} pushed>
      <OpenedReading />
    </HealthGate>
  );
}

function OpenedReading() {
  const reading = useListedReading(useLocalSearchParams<{ id: string }>().id);
  return reading ? <CorrectReading reading={reading} /> : <Redirect href="/readings" />;
}

function CorrectReading({ reading }: { reading: Reading }) {
  const { t } = useLingui();
  const router = useRouter();
  const toast = useToast();
  const text = useReadingText(reading.type);
  const correct = useCorrectReading(reading.id);
  const remove = useDeleteReading();
  const [isDeleting, setIsDeleting] = useState(false);
  const value = `${text.value(reading)} ${text.unit}`;

  async function save(corrected: SentReading) {
    await correct.mutateAsync(corrected);
    toast(t`Reading saved`);
    router.back();
  }

  function leaveDeleted() {
    toast(t`Reading deleted`);
    router.back();
  }

  return (
    <>
      <ReadingForm
        title={t`Correct reading`}
        draft={reading}
        onSubmit={save}
        askBeforeLeaving={!isDeleting}
        footer={
          <Button
            variant="quietDanger"
            label={t`Delete reading`}
            onPress={() => setIsDeleting(true)}
          />
        }
      />
      <ConfirmSheet
        visible={isDeleting && !remove.isSuccess}
        title={t`Delete this reading?`}
        text={t`${value} will be removed from the charts and the doctor summary. This can't be undone.`}
        confirmLabel={t`Delete`}
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(reading.id, { onSuccess: leaveDeleted })}
        onClose={() => setIsDeleting(false)}
      />
    </>
  );
}
