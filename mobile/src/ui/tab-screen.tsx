import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AddButton, ROOM_FOR_ADD_BUTTON, type AddAction } from './add-button';
import { Wrap } from './layout';
import { Page, type PageProps } from './page';
import { Text } from './text';
import { useTheme } from './theme';

// Any larger, and "Medicamentos" breaks in two on a phone 320 dp wide.
const MAX_TITLE_SCALE = 1.35;

type Props<Item> = PageProps<Item> & {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  add?: AddAction;
};

export function TabScreen<Item>({ title, subtitle, trailing, add, ...page }: Props<Item>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const heading = (
    <View>
      <Wrap style={styles.titleLine}>
        <Text variant="largeTitle" maxFontSizeMultiplier={MAX_TITLE_SCALE} style={styles.fit}>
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
      {/* Before the page, so that a screen reader needn't pass a long list to reach it. */}
      {add && <AddButton {...add} />}
      <Page heading={heading} bottomInset={add ? ROOM_FOR_ADD_BUTTON : 0} {...page} />
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: { justifyContent: 'space-between', alignContent: 'center', minHeight: 52 },
  fit: { maxWidth: '100%' },
});
