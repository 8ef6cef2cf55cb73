import { StyleSheet, View } from 'react-native';

import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

export function Steps({ steps }: { steps: string[] }) {
  return (
    <Column gap="sm" style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text tone="brand" style={styles.number}>
            {index + 1}
          </Text>
          <Text style={styles.words}>{step}</Text>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: { marginBottom: space.sm, paddingHorizontal: space.xxs },
  step: { flexDirection: 'row', gap: space.md },
  number: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  words: { flex: 1 },
});
