import { useEffect, type RefObject } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type * as native from './ListCell';

const SETTLE_MS = 200;

const indexes = new WeakMap<Element, number>();
const timers = new WeakMap<Element, ReturnType<typeof setTimeout>>();

function sortCells(list: Element) {
  const drawn = [...list.children].filter((cell) => indexes.has(cell));
  const cells = drawn.toSorted((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  if (cells.every((cell, at) => cell === drawn[at])) return;
  // A cell that moves loses the focus and any press, so the others move around that one.
  const inUse = (state: string) => cells.find((cell) => cell.matches(state));
  const fixed = inUse(':focus-within') ?? inUse(':hover') ?? cells[0]!;
  fixed.before(...cells.slice(0, cells.indexOf(fixed)));
  fixed.after(...cells.slice(cells.indexOf(fixed) + 1));
}

/**
 * FlashList reuses cells in any order and places them by style, but the Tab key and screen readers
 * follow the page's order. This puts that right whenever scrolling pauses.
 */
export const ListCell: typeof native.ListCell = ({ index, ref, onLayout, ...view }) => {
  const cellRef = ref as unknown as RefObject<Element | null>;
  useEffect(() => {
    const cell = cellRef.current;
    const list = cell?.parentElement;
    if (!list) return;
    indexes.set(cell, index);
    clearTimeout(timers.get(list));
    timers.set(
      list,
      setTimeout(() => sortCells(list), SETTLE_MS),
    );
  }, [index, cellRef]);

  // react-native-web reports a layout on a timer, and FlashList throws if that row has gone since.
  function reportLayout(event: LayoutChangeEvent) {
    const cell = cellRef.current;
    if (cell && (indexes.get(cell) ?? index) === index) onLayout?.(event);
  }

  return <View ref={ref} {...view} onLayout={reportLayout} />;
};
