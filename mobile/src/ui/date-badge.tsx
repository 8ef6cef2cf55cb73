import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space, useTheme } from './theme';
import { useFormat } from './use-format';

/** A leaf of a wall calendar for a 'YYYY-MM-DD', to lead a row. */
export function DateBadge({ date }: { date: string }) {
  const { colors } = useTheme();
  const format = useFormat();

  return (
    <View style={[styles.leaf, { backgroundColor: colors.brandSoft }]}>
      <Text variant="caption" tone="brand" maxFontSizeMultiplier={MAX_SCALE} style={styles.month}>
        {format.month(date)}
      </Text>
      <Text variant="figure" tone="brand" maxFontSizeMultiplier={MAX_SCALE}>
        {format.dayOfMonth(date)}
      </Text>
    </View>
  );
}

const MAX_SCALE = 1.4;

const styles = StyleSheet.create({
  leaf: { alignItems: 'center', minWidth: 52, padding: space.xs, borderRadius: space.md },
  month: { textTransform: 'uppercase', marginBottom: -space.xxs },
});
