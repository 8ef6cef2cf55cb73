import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';

import { CourseFields } from './course-fields';
import { ExtraFields } from './extra-fields';
import { NameAndDoseFields } from './name-and-dose-fields';
import { ScheduleFields } from './schedule-fields';
import { TwiceWarning } from './twice-warning';
import { BLANK, type MedicationForm, type MedicationValues } from './values';

const EXTRAS = ['endDate', 'notes', 'missedAfterMin', 'stockCount'] as const;

interface Props {
  form: MedicationForm;
  continuesId?: string;
}

/** Short by default. The rest shows when it is asked for, or already in use. */
export function MedicationFields({ form, continuesId }: Props) {
  const { t } = useLingui();
  const [showsAll, setShowsAll] = useState(() => usesExtras(form.getValues()));
  const frequency = useWatch({ control: form.control, name: 'frequency' });
  const isContinuation = continuesId !== undefined;
  const hasEditedCourse = ['startDate', 'endDate'].some((key) => key in form.formState.dirtyFields);
  const showsCourse = showsAll || isContinuation || frequency === 'interval' || hasEditedCourse;

  return (
    <>
      <NameAndDoseFields form={form} />
      <ScheduleFields form={form} />
      {showsCourse && <CourseFields form={form} isContinuation={isContinuation} />}
      {showsAll ? (
        <ExtraFields form={form} />
      ) : (
        <RowGroup>
          <Row
            title={t`More options`}
            detail={t`Dates, notes, alerts and refills`}
            chevron={ChevronDown}
            onPress={() => setShowsAll(true)}
          />
        </RowGroup>
      )}
      <TwiceWarning form={form} continuesId={continuesId} />
    </>
  );
}

function usesExtras(values: MedicationValues): boolean {
  return EXTRAS.some((key) => values[key] !== BLANK[key]);
}
