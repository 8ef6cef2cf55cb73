import { skipSchema, type Dose } from '@companion/core/doses';
import { useLingui } from '@lingui/react/macro';

import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ErrorBanner } from '@/ui/error-banner';
import { Wrap } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { useSchemaForm } from '@/ui/use-schema-form';

import { useSkipDose } from './queries';

export function SkipForm({ dose, onDone }: { dose: Dose; onDone: () => void }) {
  const { t } = useLingui();
  const form = useSchemaForm(skipSchema, { reason: '' });
  const skip = useSkipDose(dose);
  const usualReasons = [t`Doctor's advice`, t`Test or procedure`, t`Feeling unwell`, t`Ran out`];

  return (
    <>
      <TextField
        control={form.control}
        name="reason"
        label={t`Reason`}
        hint={t`A skipped dose doesn't ring, and doesn't count as missed.`}
        returnKeyType="done"
      />
      <Wrap>
        {usualReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Wrap>
      <ErrorBanner error={form.formError} />
      <Button
        label={t`Skip dose`}
        busy={form.formState.isSubmitting}
        onPress={form.submit((values) => skip.mutateAsync(values).then(onDone))}
      />
    </>
  );
}
