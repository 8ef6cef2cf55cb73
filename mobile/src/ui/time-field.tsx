import type { FieldValues } from 'react-hook-form';
import { Field } from './field';
import { Picker } from './picker';
import { useField, type BoundProps } from './use-field';

export function TimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: BoundProps<Values>) {
  const { value, onChange, focusRef, error } = useField(control, name);

  return (
    <Field label={label} hint={hint} error={error} focusRef={focusRef}>
      <Picker mode="time" label={label} value={value} onChange={onChange} />
    </Field>
  );
}
