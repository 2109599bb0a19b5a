import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pages } from '@/data/pages';
import { ListCell } from '@/platform/ListCell';
import { RefreshControl } from '@/platform/RefreshControl';
import { useTheme } from './theme';
import { space } from './tokens';
import { Unloaded } from './Unloaded';
import { useAction } from './use-action';

interface Props<Item> {
  pages: Pages<Item>;
  keyOf: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** An `Empty` that offers the next step. */
  empty: ReactElement;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

/** For a `Screen` with the `fixed` layout. Rows are reused as they scroll, so keep no state in them. */
export function List<Item>({ pages, keyOf, renderItem, empty, header, footer }: Props<Item>) {
  const { colors } = useTheme();
  const pull = useAction(pages.refetch);
  const end = () => {
    if (!pages.loaded) return <Unloaded error={pages.error} retry={pages.refetch} />;
    if (pages.hasMore) return <Unloaded error={pages.error} retry={pages.loadMore} />;
    return pages.items.length === 0 ? empty : footer;
  };
  return (
    <FlashList
      data={pages.items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.end}>{end()}</View>}
      onEndReached={() => void pages.loadMore()}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={pull.busy}
          onRefresh={pull.run}
          tintColor={colors.teal}
          colors={[colors.teal]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  end: { paddingBottom: space.xl },
});
