import { useLingui } from '@lingui/react/macro';
import { type Control, useWatch } from 'react-hook-form';

import { useRelative } from '@/features/relatives/current-relative';
import { ChoiceField } from '@/ui/choice-field';
import { FieldRow } from '@/ui/field-row';
import { Column, Wrap } from '@/ui/layout';
import { TextField } from '@/ui/text-field';

import { GlucoseUnitChip } from '../glucose-unit-chip';
import { MEASURE_NAMES, PRESSURE_UNIT } from '../reading-names';
import { useTypeOptions } from '../use-type-options';
import type { ReadingFormValues } from './reading-form-schema';

interface Props {
  control: Control<ReadingFormValues, unknown, unknown>;
  isNew: boolean;
}

export function ValueFields({ control, isNew }: Props) {
  const { t } = useLingui();
  const types = useTypeOptions();
  const type = useWatch({ control, name: 'type' });
  const Fields = type === 'glucose' ? GlucoseFields : PressureFields;

  return (
    <>
      {isNew && (
        <ChoiceField
          control={control}
          name="type"
          label={t`Type of reading`}
          options={types}
          look="segments"
        />
      )}
      <Fields control={control} isNew={isNew} />
    </>
  );
}

function GlucoseFields({ control, isNew }: Props) {
  const { t } = useLingui();
  const unit = useRelative().glucoseUnit;

  return (
    <Column gap="sm">
      <TextField
        control={control}
        name="glucose"
        label={t`Glucose level`}
        unit={unit}
        inputMode={unit === 'mmol/L' ? 'decimal' : 'numeric'}
        autoFocus={isNew}
      />
      {isNew && (
        <Wrap>
          <GlucoseUnitChip />
        </Wrap>
      )}
    </Column>
  );
}

function PressureFields({ control, isNew }: Props) {
  const { t } = useLingui();
  const wholeNumber = { control, inputMode: 'numeric' } as const;

  return (
    <>
      <FieldRow>
        <TextField
          {...wholeNumber}
          name="systolic"
          label={t(MEASURE_NAMES.systolic)}
          hint={t`The top number`}
          unit={PRESSURE_UNIT}
          autoFocus={isNew}
        />
        <TextField
          {...wholeNumber}
          name="diastolic"
          label={t(MEASURE_NAMES.diastolic)}
          hint={t`The bottom number`}
          unit={PRESSURE_UNIT}
        />
      </FieldRow>
      <TextField {...wholeNumber} name="pulse" label={t`Pulse (optional)`} unit={t`bpm`} />
    </>
  );
}
