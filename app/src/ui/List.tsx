import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pages } from '@/data/pages';
import { LongList } from '@/platform/LongList';
import { space } from './tokens';
import { Unloaded } from './Unloaded';
import { usePullToRefresh } from './use-pull-to-refresh';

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
  const refreshControl = usePullToRefresh();
  const { items, outdated } = pages;
  const unloaded = <Unloaded error={pages.error} retry={pages.refetch} />;

  const end = () => {
    if (!pages.loaded) return unloaded;
    if (pages.hasMore) return <Unloaded error={pages.error} retry={pages.loadMore} />;
    return items.length === 0 ? empty : footer;
  };
  return (
    <LongList
      items={items}
      keyOf={(item, index) => (outdated.has(item) ? `outdated ${index}` : keyOf(item, index))}
      renderItem={(item, index) => (outdated.has(item) ? unloaded : renderItem(item, index))}
      header={header && <View style={styles.header}>{header}</View>}
      footer={<View style={styles.end}>{end()}</View>}
      onWantMore={() => void pages.loadMore()}
      onSight={pages.lookAt}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  end: { paddingBottom: space.xl },
});
