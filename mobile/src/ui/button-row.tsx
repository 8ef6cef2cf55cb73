import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** Buttons side by side that stack once their labels no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) =>
        button ? <View style={styles.cell}>{button}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%', gap: space.sm },
});
