import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Text } from './text';
import { space } from './theme';

type Props = {
  label: string;
  value: string;
  unit?: string;
  detail?: string;
  onPress?: () => unknown;
};

export function Stat({ label, value, unit, detail, onPress }: Props) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View accessible={!onPress} style={styles.words}>
        <Text variant="detail" tone="quiet">
          {label}
        </Text>
        <View style={styles.amount}>
          <Text variant="figure">{value}</Text>
          {!!unit && (
            <Text variant="detail" tone="quiet">
              {unit}
            </Text>
          )}
        </View>
        {!!detail && (
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** Tiles of about equal width, which move to a new line before a number would split. */
export function StatRow({ children }: { children: ReactNode }) {
  const minWidth = `${Math.floor(88 / Children.toArray(children).length)}%` as const;

  return (
    <View style={styles.row}>
      {Children.map(children, (tile) =>
        tile ? <View style={[styles.cell, { minWidth }]}>{tile}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, flexDirection: 'row', maxWidth: '100%' },
  tile: { flexGrow: 1, flexShrink: 1, padding: space.md },
  words: { gap: space.xxs },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
});
