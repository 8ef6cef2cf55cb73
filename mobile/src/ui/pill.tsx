import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, tones, useTheme, type Tone } from './theme';

type Props = { label: string; tone?: Tone; icon?: LucideIcon };

export function Pill({ label, tone = 'neutral', icon }: Props) {
  const { colors } = useTheme();
  const { text, ground } = tones[tone];

  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: colors[ground] }]}>
        {icon && <Icon icon={icon} tone={text} size={16} />}
        <Text variant="label" tone={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
});
