import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from './button-row';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, tones, useTheme, type Tone } from './theme';
import { Touchable } from './touchable';
import { useIsCramped } from './use-is-cramped';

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
  /** Shows only the first line until it is pressed, to leave room for something more urgent. */
  folded?: boolean;
  /** Buttons. */
  children?: ReactNode;
};

export function Banner({
  tone = 'neutral',
  icon = icons[tone],
  title,
  text,
  folded,
  children,
}: Props) {
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  const [wasOpened, setOpened] = useState(false);
  const { text: textTone, ground } = tones[tone];

  if (folded && !wasOpened) {
    return (
      <Touchable
        role="button"
        aria-expanded={false}
        onPress={() => setOpened(true)}
        style={[styles.banner, styles.lead, styles.folded, { backgroundColor: colors[ground] }]}
      >
        {!isCramped && <Icon icon={icon} tone={textTone} />}
        <Text variant="label" tone={textTone} style={styles.leadText}>
          {title ?? text}
        </Text>
        <Icon icon={ChevronDown} tone={textTone} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.banner, { backgroundColor: colors[ground] }]}>
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.words}>
        <View style={isCramped ? styles.words : styles.lead}>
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
  folded: { paddingVertical: space.md },
  words: { gap: space.xs },
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  leadText: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
