import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wrap } from './layout';
import { Page, type PageProps } from './page';
import { Text } from './text';
import { useTheme } from './theme';

type Props<Item> = PageProps<Item> & { title: string; subtitle?: string; trailing?: ReactNode };

export function TabScreen<Item>({ title, subtitle, trailing, ...page }: Props<Item>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const heading = (
    <View>
      <Wrap style={styles.titleLine}>
        <Text variant="largeTitle" style={styles.fit}>
          {title}
        </Text>
        {!!trailing && <Wrap style={styles.fit}>{trailing}</Wrap>}
      </Wrap>
      {!!subtitle && (
        <Text variant="detail" tone="quiet">
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.paper }}>
      <Page heading={heading} {...page} />
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: { justifyContent: 'space-between', alignContent: 'center', minHeight: 52 },
  fit: { maxWidth: '100%' },
});
