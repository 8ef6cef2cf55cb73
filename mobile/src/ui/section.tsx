import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space } from './theme';

type Props = { title: string; detail?: string; children?: ReactNode };

export function Section({ title, detail, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="heading">{title}</Text>
        {!!detail && (
          <Text variant="detail" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xxs,
  },
});
