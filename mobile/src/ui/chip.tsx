import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { Touchable } from './touchable';

const looks = {
  action: { text: 'brand', fill: 'brandSoft', edge: 'brandSoft' },
  on: { text: 'onFill', fill: 'brand', edge: 'brand' },
  off: { text: 'ink', fill: 'surface', edge: 'outline' },
} as const;

type Props = {
  label: string;
  onPress: () => unknown;
  spokenLabel?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Left out, the chip is a button. Given, it is a choice. */
  selected?: boolean;
  /** Whether others may be chosen beside it. */
  multiple?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  spokenLabel,
  icon,
  trailingIcon,
  selected,
  multiple,
  style,
}: Props) {
  const { colors } = useTheme();
  const isChoice = selected !== undefined;
  const choiceRole = multiple ? 'checkbox' : 'radio';
  const choiceLook = selected ? looks.on : looks.off;
  const { text, fill, edge } = isChoice ? choiceLook : looks.action;

  return (
    <Touchable
      role={isChoice ? choiceRole : 'button'}
      aria-label={spokenLabel ?? label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[edge] }, style]}
    >
      {icon && <Icon icon={icon} tone={text} size={18} />}
      <Text variant={isChoice ? 'label' : 'strong'} tone={text} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} tone={text} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
});
