import { localDateOf } from '@companion/core/calendar';
import { byRelativeAndDates } from '@companion/core/fields';
import { USUAL_SUMMARY_DAYS } from '@companion/core/summary';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { useRelative } from '@/features/relatives/current-relative';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-field';
import { FieldRow } from '@/ui/field-row';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { useNow } from '@/ui/use-now';
import { useSchemaForm } from '@/ui/use-schema-form';

import { datesOf, type Range } from './queries';

const OFFERED_DAYS = [7, USUAL_SUMMARY_DAYS, 90];

interface Props {
  range: Range;
  onChange: (range: Range) => void;
}

export function RangeChoice({ range, onChange }: Props) {
  const { t } = useLingui();
  const [isChoosing, setIsChoosing] = useState(false);

  function choose(dates: Range) {
    setIsChoosing(false);
    onChange(dates);
  }

  return (
    <>
      <Segmented<number | 'dates'>
        label={t`Dates to cover`}
        options={[
          ...OFFERED_DAYS.map((days) => ({ value: days, label: t`${days} days` })),
          { value: 'dates', label: t({ message: 'Other', context: 'dates' }) },
        ]}
        value={typeof range === 'number' ? range : 'dates'}
        onChange={(value) => (value === 'dates' ? setIsChoosing(true) : onChange(value))}
      />
      <Sheet visible={isChoosing} title={t`Dates to cover`} onClose={() => setIsChoosing(false)}>
        <DatesForm range={range} onChange={choose} />
      </Sheet>
    </>
  );
}

function DatesForm({ range, onChange }: Props) {
  const { t } = useLingui();
  const { id: relativeId, timeZone } = useRelative();
  const today = localDateOf(useNow(), timeZone);
  const shown = datesOf(range, today);
  const { control, submit } = useSchemaForm(byRelativeAndDates, { relativeId, ...shown });

  return (
    <>
      <FieldRow>
        <DateField control={control} name="from" label={t`First day`} maximumDate={today} />
        <DateField control={control} name="to" label={t`Last day`} maximumDate={today} />
      </FieldRow>
      <Button
        label={t`Show the summary`}
        onPress={submit(({ from = shown.from, to = shown.to }) => onChange({ from, to }))}
      />
    </>
  );
}
