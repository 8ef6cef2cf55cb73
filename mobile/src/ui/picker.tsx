import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import type { DateTimePickerProps } from '@/device/date-time-picker';
import { useServices } from '@/device/services';
import { IconButton } from './icon-button';
import { MIN_TARGET, space } from './theme';

type Props = Omit<DateTimePickerProps, 'accessibilityLabel'> & {
  /** For screen readers; it isn't drawn. */
  label: string;
  onRemove?: () => void;
};

/** The system's date or time picker, bound to no form, as for one of a list of times. */
export function Picker({ label, onRemove, ...picker }: Props) {
  const { t } = useLingui();
  const { DateTimePicker } = useServices();

  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        <DateTimePicker accessibilityLabel={label} {...picker} />
      </View>
      {onRemove && (
        <IconButton icon={X} tone="neutral" label={t`Remove: ${label}`} onPress={onRemove} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: MIN_TARGET },
  picker: { flex: 1, alignItems: 'flex-start' },
});
