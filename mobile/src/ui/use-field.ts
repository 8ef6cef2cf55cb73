import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { problemsIn } from './form-errors';

export type BoundProps<Values extends FieldValues> = {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
};

/** One value of a form, with the first thing wrong with it or, for a list, with its items. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>>(
  control: Control<Values, unknown, unknown>,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref: focusRef } = field;

  return { value, onChange, onBlur, focusRef, error: problemsIn(fieldState.error)[0]?.message };
}
