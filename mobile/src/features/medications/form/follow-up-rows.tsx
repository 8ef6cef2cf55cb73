import type { MedicationInput } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useWatch } from 'react-hook-form';

import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';

import { hasOtherDays } from './follow-ups';
import type { MedicationForm } from './values';

interface Props {
  form: MedicationForm;
  onSave: (input: MedicationInput) => Promise<void>;
}

/** The ways from this medication to a new one that is filled in from it. */
export function FollowUpRows({ form, onSave }: Props) {
  const { t } = useLingui();
  const router = useRouter();
  const { control } = form;
  const [id, frequency, everyNDays] = useWatch({
    control,
    name: ['id', 'frequency', 'everyNDays'],
  });
  const { isDirty } = form.formState;
  const savesFirst = isDirty ? t`Saves your changes first` : null;

  const goOnTo = (page: 'continue' | 'other-days') =>
    form.submit(async (input) => {
      if (isDirty) await onSave(input);
      router.replace(`/medication/${id}/${page}`);
    });

  return (
    <RowGroup>
      <Row
        icon={TrendingDown}
        title={t`Continue with another dose`}
        detail={savesFirst ?? t`To step it down or up from a later day`}
        onPress={goOnTo('continue')}
      />
      {hasOtherDays({ frequency, everyNDays }) && (
        <Row
          icon={CalendarDays}
          title={t`Another dose on the other days`}
          detail={savesFirst}
          onPress={goOnTo('other-days')}
        />
      )}
    </RowGroup>
  );
}
