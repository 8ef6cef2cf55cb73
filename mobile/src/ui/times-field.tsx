import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { FieldValues } from 'react-hook-form';
import { Chip } from './chip';
import { Field } from './field';
import { Wrap } from './layout';
import { Picker } from './picker';
import { useField, type BoundProps } from './use-field';

const LIKELIEST_FIRST = ['08:00', '20:00', '14:00', '22:00', '12:00', '16:00', '18:00', '10:00'];

/** Its value is a list of times of day, each an 'HH:mm'. */
export function TimesField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  most,
}: BoundProps<Values> & { most: number }) {
  const { t } = useLingui();
  const { value, onChange, focusRef, error } = useField(control, name);
  const times: string[] = value ?? [];
  const unused = LIKELIEST_FIRST.find((time) => !times.includes(time));
  const labelOf = (position: number) => t`Time ${position}`;

  return (
    <Field label={label} hint={hint} error={error} focusRef={focusRef}>
      {times.map((time, place) => (
        <Picker
          key={place}
          mode="time"
          label={labelOf(place + 1)}
          value={time}
          onChange={(picked) => onChange(times.map((old, at) => (at === place ? picked : old)))}
          onRemove={() => onChange(times.filter((_, at) => at !== place))}
        />
      ))}
      {!!unused && times.length < most && (
        <Wrap>
          <Chip icon={Plus} label={t`Add a time`} onPress={() => onChange([...times, unused])} />
        </Wrap>
      )}
    </Field>
  );
}
