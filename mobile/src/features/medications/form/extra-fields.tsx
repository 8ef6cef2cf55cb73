import { MISSED_AFTER_MIN } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';
import { useWatch } from 'react-hook-form';

import { useRelative } from '@/features/relatives/current-relative';
import { FieldRow } from '@/ui/field-row';
import { Section } from '@/ui/section';
import { StepperField } from '@/ui/stepper-field';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

import type { MedicationForm } from './values';

export function ExtraFields({ form: { control } }: { form: MedicationForm }) {
  const { t } = useLingui();
  const name = useRelative().displayName;
  const hasTimes = useWatch({ control, name: 'frequency' }) !== 'asNeeded';

  return (
    <>
      <TextField
        control={control}
        name="notes"
        label={t`Notes`}
        hint={hasTimes ? t`${name} sees this with each dose. For example: With food` : undefined}
        multiline
      />
      {hasTimes && (
        <StepperField
          control={control}
          name="missedAfterMin"
          label={t`Missed after`}
          hint={t`You get an alert if a dose isn't confirmed by then.`}
          min={MISSED_AFTER_MIN.least}
          max={MISSED_AFTER_MIN.most}
          step={MISSED_AFTER_MIN.least}
          describe={(minutes) => t`${minutes} minutes`}
        />
      )}
      <Section title={t`Refills`}>
        <Text variant="detail" tone="quiet">
          {hasTimes
            ? t`Count what is left, and you'll be told a week before it runs out. Halves are fine.`
            : t`Count what is left, and each dose that you log comes off it. Halves are fine.`}
        </Text>
        <FieldRow>
          <TextField
            control={control}
            name="stockCount"
            label={t`Units left`}
            keyboardType="decimal-pad"
          />
          <TextField
            control={control}
            name="unitsPerDose"
            label={t`Units a dose`}
            keyboardType="decimal-pad"
          />
        </FieldRow>
      </Section>
    </>
  );
}
