import { addDays } from '@companion/core/calendar';
import { laterOf } from '@companion/core/durations';
import { useLingui } from '@lingui/react/macro';
import { useWatch } from 'react-hook-form';

import { useToday } from '@/features/relatives/use-today';
import { DateField } from '@/ui/date-field';

import type { MedicationForm } from './values';

const USUAL_COURSE_DAYS = 7;

interface Props {
  form: MedicationForm;
  isContinuation: boolean;
}

export function CourseFields({ form: { control }, isContinuation }: Props) {
  const { t } = useLingui();
  const today = useToday();
  const startDate = useWatch({ control, name: 'startDate' });
  const usualEnd = addDays(laterOf(startDate, today), USUAL_COURSE_DAYS - 1);

  return (
    <>
      <DateField
        control={control}
        name="startDate"
        label={t`First day`}
        minimumDate={isContinuation ? addDays(today, 1) : undefined}
      />
      <DateField
        control={control}
        name="endDate"
        label={t`Last day`}
        optional={{ addLabel: t`Add a last day`, initial: usualEnd }}
      />
    </>
  );
}
