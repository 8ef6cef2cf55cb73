import { useState } from 'react';
import { StyleSheet, TextInput, useColorScheme } from 'react-native';
import { z } from 'zod';
import type { DateTimePickerProps } from '../src/device/date-time-picker';

/** A field to type the wall value into. Like a real picker, it gives only values that exist. */
export function DateTimePicker(props: DateTimePickerProps) {
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const isDark = useColorScheme() === 'dark';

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
      style={[styles.field, isDark ? styles.dark : styles.light]}
    />
  );
}

function canBePicked(text: string, { mode, minimumDate, maximumDate }: DateTimePickerProps) {
  if (mode === 'time') return z.iso.time({ precision: -1 }).safeParse(text).success;
  const isInRange = text >= (minimumDate ?? text) && text <= (maximumDate ?? text);
  return isInRange && z.iso.date().safeParse(text).success;
}

const styles = StyleSheet.create({
  field: { width: '100%', minHeight: 48, borderRadius: 10, paddingHorizontal: 14, fontSize: 17 },
  light: { backgroundColor: '#7676801F', color: '#172422' },
  dark: { backgroundColor: '#7676803D', color: '#FFFFFF' },
});
