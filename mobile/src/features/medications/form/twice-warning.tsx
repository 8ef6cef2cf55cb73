import { useLingui } from '@lingui/react/macro';
import { useWatch } from 'react-hook-form';

import { useRelative } from '@/features/relatives/current-relative';
import { useToday } from '@/features/relatives/use-today';
import { Banner } from '@/ui/banner';
import { listInWords } from '@/ui/list-in-words';
import { useFormat } from '@/ui/use-format';

import { useMedications } from '../queries';
import { sharedTimes } from './shared-times';
import { medicationFormSchema, type MedicationForm } from './values';

interface Props {
  form: MedicationForm;
  /** The medication that this one takes over from, which will have ended by then. */
  continuesId?: string;
}

/** Two strengths at one time can be what the doctor meant, so it warns and doesn't refuse. */
export function TwiceWarning({ form, continuesId }: Props) {
  const { t, i18n } = useLingui();
  const { displayName: relative, timeZone } = useRelative();
  const format = useFormat(timeZone);
  const today = useToday();
  const medications = useMedications().data ?? [];
  const typed = medicationFormSchema.safeParse(useWatch({ control: form.control })).data;
  if (!typed) return null;

  const twin = medications
    .filter(({ id, paused }) => id !== typed.id && id !== continuesId && !paused)
    .find((other) => sharedTimes(typed, other, today).length > 0);
  if (!twin) return null;

  const { name, doseText } = twin;
  const times = listInWords(sharedTimes(typed, twin, today).map(format.time), i18n);
  return (
    <Banner
      tone="warning"
      title={t`${name} is already due at ${times}`}
      text={t`${relative} would be asked to take both that dose (${doseText}) and this one.`}
    />
  );
}
