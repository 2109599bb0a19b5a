import type { ReactNode } from 'react';
import { Text } from './Text';
import { space } from './tokens';

/** A `renderItem` for a `List`, with a heading above the first row of each group. */
export function underHeadings<Item>(
  items: Item[],
  groupOf: (item: Item) => string,
  renderRow: (item: Item) => ReactNode,
) {
  return function renderItem(item: Item, index: number) {
    const before = items[index - 1];
    return (
      <>
        {(!before || groupOf(before) !== groupOf(item)) && (
          <Text variant="heading" level={2} style={{ padding: space.lg, paddingBottom: space.xs }}>
            {groupOf(item)}
          </Text>
        )}
        {renderRow(item)}
      </>
    );
  };
}
