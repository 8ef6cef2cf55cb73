import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from './theme';

type Props = {
  children: ReactNode;
  /** A virtualised list draws its group a row at a time; only the ends are closed. */
  first?: boolean;
  last?: boolean;
};

export function RowGroup({ children, first = true, last = true }: Props) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.sides,
        first ? styles.top : styles.roomForDivider,
        last && styles.bottom,
        { backgroundColor: colors.surface, borderColor: colors.line },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  roomForDivider: { paddingTop: 1 },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
