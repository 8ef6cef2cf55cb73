import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from './button-row';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, tones, useTheme, type Tone } from './theme';

const icons: Record<Tone, LucideIcon> = {
  neutral: Info,
  brand: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type Props = {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  text?: string;
  /** Buttons. */
  children?: ReactNode;
};

export function Banner({ tone = 'neutral', icon = icons[tone], title, text, children }: Props) {
  const { colors } = useTheme();
  const { text: textTone, ground } = tones[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[ground] }]}>
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.words}>
        <View style={styles.lead}>
          <Icon icon={icon} tone={textTone} size={title ? 24 : 20} />
          <Text
            variant={title ? 'heading' : 'detail'}
            tone={tone === 'neutral' ? 'ink' : textTone}
            style={styles.leadText}
          >
            {title ?? text}
          </Text>
        </View>
        {!!title && !!text && <Text variant="detail">{text}</Text>}
      </View>
      {Children.toArray(children).length > 0 && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  words: { gap: space.xs },
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  leadText: { flex: 1, minWidth: 0 },
});
