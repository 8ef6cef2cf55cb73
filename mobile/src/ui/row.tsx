import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';
import { space, useTheme } from './theme';
import { Touchable } from './touchable';
import { useIsCramped } from './use-is-cramped';

type Props = {
  title: string;
  detail?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
  onPress?: () => unknown;
  /** The arrow at the end of a row that can be pressed. */
  chevron?: LucideIcon | false;
  danger?: boolean;
  /** Makes the row one choice among several, ticked when true. */
  selected?: boolean;
};

export function Row(props: Props) {
  const { onPress, selected } = props;

  if (!onPress) return <RowContent {...props} />;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
    >
      <RowContent chevron={selected === undefined && ChevronRight} {...props} />
    </Touchable>
  );
}

function RowContent({
  title,
  detail,
  icon,
  leading,
  trailing,
  children,
  chevron,
  danger,
  selected,
}: Props) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isCramped = useIsCramped();

  return (
    <View style={styles.row}>
      <View style={[styles.divider, { backgroundColor: colors.line }]} />
      {icon && !isCramped && <IconBadge icon={icon} tone={danger ? 'danger' : 'brand'} />}
      {leading}
      <View style={styles.body}>
        <View style={[styles.words, { flexBasis: WORDS_WIDTH * fontScale }]}>
          <Text variant="strong" tone={danger ? 'danger' : 'ink'}>
            {title}
          </Text>
          {!!detail && <Detail>{detail}</Detail>}
          {children}
        </View>
        {typeof trailing === 'string' ? <Detail>{trailing}</Detail> : trailing}
      </View>
      {selected && <Icon icon={Check} tone="brand" size={22} />}
      {chevron && !isCramped && <Icon icon={chevron} tone="quiet" />}
    </View>
  );
}

function Detail({ children }: { children: string }) {
  return (
    <Text variant="detail" tone="quiet">
      {children}
    </Text>
  );
}

// The trailing part drops below the words rather than leave them less room than this.
const WORDS_WIDTH = 120;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // It lies just above the row, so the group's edge clips away the first one.
  divider: { position: 'absolute', top: -1, left: space.lg, right: space.lg, height: 1 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, minWidth: '52%', gap: space.xxs },
});
