import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '@/device/services';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, useTheme, type Colors, type TextTone } from './theme';
import { Touchable } from './touchable';
import { useIsCramped } from './use-is-cramped';

type Variant = 'primary' | 'secondary' | 'quiet' | 'danger' | 'quietDanger';

const looks: Record<Variant, { text: TextTone; fill?: keyof Colors; edge?: keyof Colors }> = {
  primary: { text: 'onFill', fill: 'brand', edge: 'brand' },
  secondary: { text: 'brand', fill: 'surface', edge: 'line' },
  quiet: { text: 'brand' },
  danger: { text: 'onFill', fill: 'danger', edge: 'danger' },
  quietDanger: { text: 'danger' },
};

type Props = {
  label: string;
  onPress: () => unknown;
  variant?: Variant;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone doesn't say what the button acts on. */
  spokenLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  spokenLabel,
}: Props) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isCramped = useIsCramped();
  const { text, fill, edge } = looks[variant];

  function press() {
    haptics.tap();
    onPress();
  }

  return (
    <Touchable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        edge && { borderWidth: 1, borderColor: colors[edge] },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !busy && !isCramped && <Icon icon={icon} tone={text} />}
      <Text variant="strong" tone={text} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
