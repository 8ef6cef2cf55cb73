import type { FieldValues } from 'react-hook-form';
import { Chip } from './chip';
import { Field } from './field';
import { Wrap } from './layout';
import { Segmented, type Option } from './segmented';
import { useField, type BoundProps } from './use-field';

type Choice = string | number | boolean | null;

type Props<Values extends FieldValues> = BoundProps<Values> & {
  options: readonly Option<Choice>[];
  look?: 'chips' | 'segments';
  /** Pressing the chosen chip again sets the value to null. */
  optional?: boolean;
};

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  look = 'chips',
  optional,
}: Props<Values>) {
  const { value, onChange, focusRef, error } = useField(control, name);
  const choose = (choice: Choice) => onChange(optional && choice === value ? null : choice);
  // An even number of chips stands in two columns.
  const minWidth = options.length % 2 === 0 ? '48%' : undefined;

  return (
    <Field label={label} hint={hint} error={error} focusRef={focusRef}>
      {look === 'segments' ? (
        <Segmented<Choice> label={label} options={options} value={value} onChange={choose} />
      ) : (
        <Wrap role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              label={option.label}
              spokenLabel={option.spokenLabel}
              selected={option.value === value}
              onPress={() => choose(option.value)}
              style={{ flexGrow: 1, minWidth }}
            />
          ))}
        </Wrap>
      )}
    </Field>
  );
}
