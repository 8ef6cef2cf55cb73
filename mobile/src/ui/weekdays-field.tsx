import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip } from './chip';
import { Field } from './field';
import { Wrap } from './layout';
import { radius, space } from './theme';
import { useField, type BoundProps } from './use-field';
import { useFormat } from './use-format';

const WEEK = [1, 2, 3, 4, 5, 6, 7];

/** Its value is the chosen days in order, where Monday is 1. */
export function WeekdaysField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: BoundProps<Values>) {
  const format = useFormat();
  const { value, onChange, focusRef, error } = useField(control, name);
  const chosen: number[] = value ?? [];

  function toggle(pressed: number) {
    onChange(
      WEEK.filter((day) => (day === pressed ? !chosen.includes(day) : chosen.includes(day))),
    );
  }

  return (
    <Field label={label} hint={hint} error={error} focusRef={focusRef}>
      <Wrap role="group" aria-label={label} style={styles.week}>
        {WEEK.map((day) => (
          <Chip
            key={day}
            label={format.weekday(day, 'short')}
            spokenLabel={format.weekday(day)}
            multiple
            selected={chosen.includes(day)}
            onPress={() => toggle(day)}
            style={styles.day}
          />
        ))}
      </Wrap>
    </Field>
  );
}

const styles = StyleSheet.create({
  week: { gap: 3 },
  day: { flexGrow: 1, paddingHorizontal: space.xs, borderRadius: radius.control },
});
