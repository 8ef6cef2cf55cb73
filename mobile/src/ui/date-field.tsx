import Plus from 'lucide-react-native/icons/plus';
import type { FieldValues } from 'react-hook-form';
import { Chip } from './chip';
import { Field } from './field';
import { Wrap } from './layout';
import { Picker } from './picker';
import { useField, type BoundProps } from './use-field';

type Props<Values extends FieldValues> = BoundProps<Values> & {
  minimumDate?: string;
  maximumDate?: string;
  /** Lets the value be null: a button then offers to add it, starting from `initial`. */
  optional?: { addLabel: string; initial: string };
};

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
  ...limits
}: Props<Values>) {
  const { value, onChange, focusRef, error } = useField(control, name);

  return (
    <Field label={label} hint={hint} error={error} focusRef={focusRef}>
      {optional && !value ? (
        <Wrap>
          <Chip icon={Plus} label={optional.addLabel} onPress={() => onChange(optional.initial)} />
        </Wrap>
      ) : (
        <Picker
          mode="date"
          label={label}
          value={value}
          onChange={onChange}
          onRemove={optional && (() => onChange(null))}
          {...limits}
        />
      )}
    </Field>
  );
}
