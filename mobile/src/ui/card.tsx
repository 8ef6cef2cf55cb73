import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, useTheme } from './theme';
import { Touchable } from './touchable';

type Props = { children: ReactNode; onPress?: () => unknown; style?: StyleProp<ViewStyle> };

export function Card({ children, onPress, style }: Props) {
  const { colors } = useTheme();
  const look = [styles.card, { backgroundColor: colors.surface, borderColor: colors.line }, style];

  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable role="button" onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderWidth: 1, borderRadius: radius.card },
});
