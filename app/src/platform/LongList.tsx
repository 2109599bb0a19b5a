import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import type { NativeScrollEvent, ScrollViewProps } from 'react-native';

export interface LongListHandle {
  /** Goes back to where the list opened. */
  rewind: () => void;
}

type Scrolling = 'role' | 'aria-label' | 'refreshControl' | 'keyboardDismissMode';

export interface LongListProps<Item> extends Pick<ScrollViewProps, Scrolling> {
  ref?: Ref<LongListHandle>;
  items: Item[];
  keyOf: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Opens at its last row and is read upwards, as a chat is. */
  fromEnd?: boolean;
  /** Called within two screens of running out of rows. */
  onWantMore: () => void;
  onSight?: (items: Item[]) => void;
  /** Says whether the list is more than a screen from where it opened. */
  onAway?: (away: boolean) => void;
}

const FROM_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

/** Draws only the rows near the screen, however many there are. */
export function LongList<Item>(props: LongListProps<Item>) {
  const { ref, items, keyOf, renderItem, header, footer, fromEnd, ...more } = props;
  const { onWantMore, onSight, onAway, ...scrolling } = more;
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({
    rewind: () => list.current?.[fromEnd ? 'scrollToEnd' : 'scrollToTop']({ animated: false }),
  }));

  function reportSight() {
    const seen = list.current?.computeVisibleIndices();
    if (seen) onSight?.(items.slice(seen.startIndex, seen.endIndex + 1));
  }

  function reportAway({ contentSize, contentOffset: { y }, layoutMeasurement }: NativeScrollEvent) {
    const screen = layoutMeasurement.height;
    onAway?.((fromEnd ? contentSize.height - screen - y : y) > screen);
  }

  return (
    <FlashList
      {...scrolling}
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      {...(fromEnd ? { onStartReached: onWantMore } : { onEndReached: onWantMore })}
      onStartReachedThreshold={2}
      onEndReachedThreshold={2}
      onCommitLayoutEffect={reportSight}
      onScroll={({ nativeEvent }) => reportAway(nativeEvent)}
      maintainVisibleContentPosition={fromEnd ? FROM_THE_END : { disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
