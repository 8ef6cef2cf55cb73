import { glucoseUnit } from '@companion/core/readings';
import type { relativeInputSchema } from '@companion/core/relatives';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import { ChoiceField } from '@/ui/choice-field';
import { TextField } from '@/ui/text-field';

import { TimeZoneField } from './time-zones/time-zone-field';

const UNITS = glucoseUnit.options.map((unit) => ({ value: unit, label: unit }));

interface Props {
  control: Control<z.input<typeof relativeInputSchema>, unknown, unknown>;
  zoneNote?: ReactNode;
}

export function RelativeFields({ control, zoneNote }: Props) {
  const { t } = useLingui();

  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t`Their name`}
        hint={t`As it will show on their phone and in your alerts.`}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TimeZoneField control={control} name="timeZone" label={t`Their time zone`} />
      {zoneNote}
      <TextField
        control={control}
        name="phone"
        label={t`Their phone number (optional)`}
        hint={t`To call in one tap when a dose isn't confirmed.`}
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <ChoiceField
        control={control}
        name="glucoseUnit"
        label={t`Glucose unit`}
        look="segments"
        options={UNITS}
      />
    </>
  );
}
