import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { z } from 'zod';
import type { DateTimePickerProps } from '../src/device/date-time-picker';
import { MIN_TARGET, radius, space, typeScale, useTheme } from '../src/ui/theme';

/** A field to type the wall value into. Like a real picker, it gives only values that exist. */
export function DateTimePicker(props: DateTimePickerProps) {
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const { colors } = useTheme();

  function type(text: string) {
    const isFinished = canBePicked(text, props);
    setUnfinished(isFinished ? null : text);
    if (isFinished) props.onChange(text);
  }

  return (
    <TextInput
      accessibilityLabel={props.accessibilityLabel}
      value={unfinished ?? props.value}
      onChangeText={type}
      onBlur={() => setUnfinished(null)}
      style={[styles.field, { backgroundColor: colors.sunken, color: colors.ink }]}
    />
  );
}

function canBePicked(text: string, { mode, minimumDate, maximumDate }: DateTimePickerProps) {
  if (mode === 'time') return z.iso.time({ precision: -1 }).safeParse(text).success;
  const isInRange = text >= (minimumDate ?? text) && text <= (maximumDate ?? text);
  return isInRange && z.iso.date().safeParse(text).success;
}

const styles = StyleSheet.create({
  field: {
    ...typeScale.body,
    width: '100%',
    minHeight: MIN_TARGET,
    borderRadius: radius.control,
    paddingHorizontal: space.lg,
  },
});
