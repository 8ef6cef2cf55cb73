import { MAX_TIMES_A_DAY } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';
import { useWatch } from 'react-hook-form';

import { useZoneHint } from '@/features/relatives/use-zone-hint';
import { ChoiceField } from '@/ui/choice-field';
import { TextField } from '@/ui/text-field';
import { TimesField } from '@/ui/times-field';
import { WeekdaysField } from '@/ui/weekdays-field';

import type { MedicationForm } from './values';

export function ScheduleFields({ form: { control } }: { form: MedicationForm }) {
  const { t } = useLingui();
  const zoneHint = useZoneHint();
  const frequency = useWatch({ control, name: 'frequency' });
  const asNeededHint = t`It never rings or counts as missed. You log each dose under Medications.`;

  return (
    <>
      <ChoiceField
        control={control}
        name="frequency"
        label={t`How often`}
        hint={frequency === 'asNeeded' ? asNeededHint : undefined}
        options={[
          { value: 'daily', label: t`Every day` },
          { value: 'weekdays', label: t`Days of the week` },
          { value: 'interval', label: t`Every few days` },
          { value: 'asNeeded', label: t`As needed` },
        ]}
      />
      {frequency === 'weekdays' && (
        <WeekdaysField control={control} name="weekdays" label={t`Which days`} />
      )}
      {frequency === 'interval' && (
        <TextField
          control={control}
          name="everyNDays"
          label={t`Every how many days`}
          hint={t`Counted from the first day. 2 is every other day.`}
          keyboardType="number-pad"
        />
      )}
      {frequency !== 'asNeeded' && (
        <TimesField
          control={control}
          name="times"
          label={t`Times`}
          hint={zoneHint}
          most={MAX_TIMES_A_DAY}
        />
      )}
    </>
  );
}
