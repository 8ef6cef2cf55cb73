import type { ReactElement, ReactNode } from 'react';
import { ScrollView, SectionList, StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { OfflineBanner, type QueryFreshness } from './offline-banner';
import { RowGroup } from './row-group';
import { Section } from './section';
import { MAX_CONTENT_WIDTH, space } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';

type RowSection<Item> = { title?: string; detail?: string; data: readonly Item[] };

export type PageProps<Item> = {
  /** The screen's main query. With it come pull to refresh and the offline banner. */
  query?: QueryFreshness;
  /** Virtualised groups of rows, below the children. A section with no rows is left out. */
  list?: {
    sections: readonly RowSection<Item>[];
    keyOf: (item: Item) => string;
    renderRow: (item: Item) => ReactElement;
    footer?: ReactElement;
  };
  children?: ReactNode;
};

type Props<Item> = PageProps<Item> & { heading?: ReactNode; bottomInset?: number };

/** The scrolling body that tab screens and pushed screens share. */
export function Page<Item>({ heading, bottomInset = 0, query, list, children }: Props<Item>) {
  const refreshControl = usePullToRefresh();
  const scrolling = {
    refreshControl: query && refreshControl,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: pageStyle(bottomInset),
  } as const;
  const content = (
    <Column style={styles.grow}>
      {heading}
      {query && <OfflineBanner query={query} />}
      {children}
    </Column>
  );

  if (!list) return <ScrollView {...scrolling}>{content}</ScrollView>;

  const sections = list.sections.filter((section) => section.data.length > 0);
  return (
    <SectionList<Item, RowSection<Item>>
      {...scrolling}
      sections={sections}
      keyExtractor={list.keyOf}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={content}
      ListHeaderComponentStyle={sections.length === 0 && styles.grow}
      ListFooterComponent={list.footer}
      ListFooterComponentStyle={styles.footer}
      renderSectionHeader={({ section: { title, detail } }) => (
        <View style={styles.sectionHeader}>
          {!!title && <Section title={title} detail={detail} />}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <RowGroup first={index === 0} last={index === section.data.length - 1}>
          {list.renderRow(item)}
        </RowGroup>
      )}
    />
  );
}

export function pageStyle(bottomInset: number) {
  return [styles.page, { paddingBottom: bottomInset + space.xl }];
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: space.lg,
  },
  grow: { flexGrow: 1 },
  footer: { marginTop: space.lg },
  sectionHeader: { paddingVertical: space.sm },
});
