import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { radius, tones, useTheme, type Tone } from './theme';
import { Touchable } from './touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, tone = 'brand', filled, disabled }: Props) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, filled && { backgroundColor: colors[tones[tone].ground] }]}
    >
      <Icon icon={icon} tone={tones[tone].text} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
