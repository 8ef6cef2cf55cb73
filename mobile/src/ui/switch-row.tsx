import type { LucideIcon } from 'lucide-react-native';
import { Switch, View } from 'react-native';
import { Row } from './row';
import { themes, useTheme } from './theme';
import { Touchable } from './touchable';

type Props = {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
};

/** The whole row is the switch, for thumbs and for screen readers. */
export function SwitchRow({ value, onChange, disabled, ...row }: Props) {
  const { colors } = useTheme();

  const indicator = (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        trackColor={{ false: colors.outline, true: colors.brand }}
        ios_backgroundColor={colors.outline}
        thumbColor={themes.light.colors.surface}
      />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row {...row} trailing={indicator} />
    </Touchable>
  );
}
