import type { FieldValues } from 'react-hook-form';
import { Field } from './field';
import { RowGroup } from './row-group';
import { SwitchRow } from './switch-row';
import { useField, type BoundProps } from './use-field';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: BoundProps<Values>) {
  const { value, onChange, focusRef, error } = useField(control, name);

  return (
    <Field error={error} focusRef={focusRef}>
      <RowGroup>
        <SwitchRow title={label} detail={hint} value={Boolean(value)} onChange={onChange} />
      </RowGroup>
    </Field>
  );
}
