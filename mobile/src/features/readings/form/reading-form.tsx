import { readingContext, type SentReading } from '@companion/core/readings';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useServices } from '@/device/services';
import { useRelative } from '@/features/relatives/current-relative';
import { useToday } from '@/features/relatives/use-today';
import { useZoneHint } from '@/features/relatives/use-zone-hint';
import { ChoiceField } from '@/ui/choice-field';
import { DateField } from '@/ui/date-field';
import { FieldRow } from '@/ui/field-row';
import { FormScreen } from '@/ui/form-screen';
import { TimeField } from '@/ui/time-field';
import { useFormat } from '@/ui/use-format';
import { useSchemaForm } from '@/ui/use-schema-form';

import { CONTEXT_NAMES } from '../reading-names';
import { type Draft, formValuesOf, readingFormSchema } from './reading-form-schema';
import { ValueFields } from './value-fields';

interface Props {
  title: string;
  draft: Draft;
  isNew?: boolean;
  onSubmit: (reading: SentReading) => Promise<void>;
  askBeforeLeaving?: boolean;
  footer?: ReactNode;
}

export function ReadingForm({ draft, isNew = false, ...screen }: Props) {
  const { t } = useLingui();
  const { clock } = useServices();
  const relative = useRelative();
  const format = useFormat(relative.timeZone);
  const zoneHint = useZoneHint();
  const today = useToday();
  const form = useSchemaForm(
    readingFormSchema(draft, relative, clock.now),
    formValuesOf(draft, relative, format),
  );
  const { control } = form;

  return (
    <FormScreen form={form} submitLabel={t`Save`} {...screen}>
      <ValueFields control={control} isNew={isNew} />
      <ChoiceField
        control={control}
        name="context"
        label={t`Context (optional)`}
        options={readingContext.options.map((value) => ({ value, label: t(CONTEXT_NAMES[value]) }))}
        optional
      />
      <FieldRow>
        <DateField control={control} name="date" label={t`Date`} maximumDate={today} />
        <TimeField control={control} name="time" label={t`Time`} hint={zoneHint} />
      </FieldRow>
    </FormScreen>
  );
}
