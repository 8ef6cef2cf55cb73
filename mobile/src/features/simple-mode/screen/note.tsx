import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { radius, space, tones, useTheme } from '@/ui/theme';

import { SimpleText } from './simple-text';

const ICON_SIZE = 32;
/** On a narrower screen, or with larger text, the words need the whole width. */
const WIDTH_FOR_ICON_BESIDE = 350;

interface Props {
  icon: LucideIcon;
  tone?: 'success' | 'brand';
  title?: string;
  lines?: string[];
}

export function Note({ icon, tone, title, lines = [] }: Props) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isIconBeside = width / fontScale >= WIDTH_FOR_ICON_BESIDE;
  const backgroundColor = tone ? colors[tones[tone].ground] : colors.surface;
  const words = isIconBeside
    ? { tone, inset: 3 * space.lg + ICON_SIZE, style: styles.leftAligned }
    : { tone, inset: 2 * space.md };

  return (
    <View
      accessible
      style={[
        styles.note,
        isIconBeside ? styles.iconBeside : styles.iconAbove,
        { backgroundColor, borderColor: tone ? backgroundColor : colors.line },
      ]}
    >
      <View style={styles.icon}>
        <Icon icon={icon} tone={tone} size={ICON_SIZE} />
      </View>
      <View style={styles.words}>
        {!!title && (
          <SimpleText variant="strong" {...words}>
            {title}
          </SimpleText>
        )}
        {lines.map((line, index) => (
          <SimpleText key={index} {...words}>
            {line}
          </SimpleText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { borderWidth: 1, borderRadius: radius.sheet },
  iconBeside: { flexDirection: 'row', gap: space.lg, padding: space.lg },
  iconAbove: { gap: space.xs, padding: space.md },
  icon: { alignItems: 'center', paddingTop: space.xxs },
  words: { flexShrink: 1 },
  leftAligned: { textAlign: 'left' },
});
