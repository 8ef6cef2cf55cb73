import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { Text } from '@/ui/text';
import { MIN_TARGET, radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useFormat } from '@/ui/use-format';
import { PICKER_DATES } from './picker-dates';
import { useServices } from './services';

/** The whole control: it shows the value and opens the system's picker. It draws no label. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall value with no zone: `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  /** `YYYY-MM-DD`, included. */
  minimumDate?: string;
  maximumDate?: string;
}

function nativeOptions({ mode, value, onChange, minimumDate, maximumDate }: DateTimePickerProps) {
  const { timeZone, toInstant, toWallValue } = PICKER_DATES[mode];
  const limit = (date?: string) => (mode === 'date' && date ? toInstant(date) : undefined);
  return {
    mode,
    value: toInstant(value),
    timeZoneName: timeZone,
    minimumDate: limit(minimumDate),
    maximumDate: limit(maximumDate),
    onValueChange: (_event: unknown, picked: Date) => onChange(toWallValue(picked)),
  };
}

function IosPicker(props: DateTimePickerProps) {
  const { colors } = useTheme();

  return (
    <NativePicker
      {...nativeOptions(props)}
      display="compact"
      accentColor={colors.brand}
      accessibilityLabel={props.accessibilityLabel}
      style={styles.compact}
    />
  );
}

/** Android's picker is only a dialog, so the control that opens it is ours. */
function AndroidPicker(props: DateTimePickerProps) {
  const { colors } = useTheme();
  const { locale } = useServices();
  const format = useFormat();
  const shown = format[props.mode](props.value);

  function open() {
    DateTimePickerAndroid.open({ ...nativeOptions(props), is24Hour: locale.uses24HourClock });
  }

  return (
    <Touchable
      role="button"
      aria-label={props.accessibilityLabel}
      aria-valuetext={shown}
      onPress={open}
      style={[styles.button, { backgroundColor: colors.sunken }]}
    >
      <Text>{shown}</Text>
    </Touchable>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  compact: { minHeight: MIN_TARGET },
  button: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    borderRadius: radius.control,
    paddingHorizontal: space.lg,
  },
});
