import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from './icon-badge';
import { Text } from './text';
import { space, type Tone } from './theme';
import { useIsCramped } from './use-is-cramped';

type Props = {
  icon: LucideIcon;
  title: string;
  text?: string;
  tone?: Tone;
  /** The button for what to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, text, tone, children }: Props) {
  const paddingHorizontal = useIsCramped() ? 0 : space.lg;

  return (
    <View style={[styles.state, { paddingHorizontal }]}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <View style={styles.words}>
        <Text variant="title" center>
          {title}
        </Text>
        {!!text && (
          <Text tone="quiet" center>
            {text}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xxl,
  },
  words: { alignSelf: 'stretch', gap: space.sm, marginBottom: space.xs },
});
