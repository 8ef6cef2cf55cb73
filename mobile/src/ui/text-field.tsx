import type { FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from './text-input';
import { useField, type BoundProps } from './use-field';

export type TextFieldProps<Values extends FieldValues> = BoundProps<Values> &
  Omit<TextInputProps, 'value' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...input
}: TextFieldProps<Values>) {
  const { value, onChange, onBlur, focusRef, error } = useField(control, name);

  return (
    <TextInput
      {...input}
      ref={focusRef}
      value={asText(value)}
      error={error}
      onChangeText={(text) => {
        onChange(text);
        input.onChangeText?.(text);
      }}
      onBlur={(event) => {
        onBlur();
        input.onBlur?.(event);
      }}
    />
  );
}

function asText(value: string | number | null | undefined): string {
  return String(value ?? '');
}
