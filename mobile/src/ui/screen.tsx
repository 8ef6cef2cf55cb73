import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page, type PageProps } from './page';
import { StackHeader } from './stack-header';
import { MAX_CONTENT_WIDTH, space, useTheme } from './theme';

type Props<Item> = PageProps<Item> & {
  /** Left out, the screen has no header and no back button. */
  title?: string;
  trailing?: ReactNode;
  /** Stays in view below what scrolls. */
  footer?: ReactNode;
};

export function Screen<Item>({ title, trailing, footer, ...page }: Props<Item>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingTop = title === undefined ? insets.top : 0;

  return (
    <View style={{ flex: 1, paddingTop, backgroundColor: colors.paper }}>
      <StackHeader title={title} trailing={trailing} />
      <Page bottomInset={footer ? 0 : insets.bottom} {...page} />
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.lg }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
});
