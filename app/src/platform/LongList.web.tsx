import { memo, startTransition, useEffect, useEffectEvent } from 'react';
import { useImperativeHandle, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { LongListProps } from './LongList';
import { rowHeights } from './row-heights';
import { Skippable } from './Skippable';

const FIRST_ROWS = 15;
/** Rows are added so many at a time, because the browser lays them out in one task. */
const STEP = 4;

const column = { display: 'flex', flexDirection: 'column' } as const;
/** When heights change, the browser holds a row still, and nothing else. */
const filler = { ...column, overflowAnchor: 'none' } as const;

type CellProps<Item> = Pick<LongListProps<Item>, 'renderItem'> & { item: Item; index: number };

function PlainCell<Item>({ item, index, renderItem }: CellProps<Item>) {
  return <div style={column}>{renderItem(item, index)}</div>;
}
const Cell = memo(PlainCell) as typeof PlainCell;

/**
 * In a browser FlashList draws and measures a screenful in one task, twice when rows come in above,
 * and out of order for the Tab key. Here the browser places the rows, and React draws them in slices.
 */
export function LongList<Item>(props: LongListProps<Item>) {
  const { ref, items, keyOf, renderItem, header, footer, fromEnd, ...more } = props;
  const { onWantMore, onSight, onAway, ...scrolling } = more;
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const rows = useRef<HTMLDivElement>(null);
  const askedWith = useRef<Item[]>(undefined);
  const [heights] = useState(rowHeights);
  // Counted from the edge where the list opens, so a further page moves none of them.
  const [first, setFirst] = useState(0);
  const [end, setEnd] = useState(FIRST_ROWS);

  const count = items.length;
  const frame = () => scroller.current as unknown as HTMLElement;
  const toIndexes = (from: number, to: number): [number, number] =>
    fromEnd ? [Math.max(0, count - to), Math.max(0, count - from)] : [from, to];

  const follow = useEffectEvent(() => {
    const screen = frame()?.getBoundingClientRect();
    // A screen under another has no size.
    if (!rows.current || !screen.height) return;
    const cells = [...rows.current.children].slice(1, -1);
    for (const [at, cell] of (fromEnd ? cells.reverse() : cells).entries()) {
      heights.note(first + at, cell.getBoundingClientRect().height);
    }
    const all = rows.current.getBoundingClientRect();
    const scrolled = fromEnd ? all.bottom - screen.bottom : screen.top - all.top;
    const rowAt = (screens: number) => heights.rowAt(scrolled + screens * screen.height);

    const [nearest, farthest] = [rowAt(0), rowAt(1)];
    const jumped = farthest < first || nearest >= end;
    startTransition(() => {
      setFirst(Math.max(rowAt(-1), jumped ? nearest : first - STEP));
      const wanted = Math.min(rowAt(2), count, (jumped ? nearest : end) + STEP - 1);
      // The spare place lets a new row into a short list without pushing out the last.
      setEnd(Math.max(FIRST_ROWS, wanted + 1));
    });
    onSight?.(items.slice(...toIndexes(nearest, farthest + 1)));
    onAway?.(scrolled > screen.height);
    const caughtUp = !jumped && end >= Math.min(farthest, count);
    // With no row in sight the browser would hold the list's top still, and follow each new page up.
    frame().style.setProperty('overflow-anchor', caughtUp ? 'auto' : 'none');
    const runningOut = caughtUp && rowAt(3) >= count;
    if (runningOut && askedWith.current !== items) onWantMore();
    askedWith.current = runningOut ? items : undefined;
  });

  useEffect(() => follow(), [items, first, end]);
  useEffect(() => {
    const [box, onChange] = [frame(), () => follow()];
    const resizes = new ResizeObserver(onChange);
    resizes.observe(box);
    box.addEventListener('scroll', onChange);
    return () => {
      resizes.disconnect();
      box.removeEventListener('scroll', onChange);
    };
  }, []);
  useImperativeHandle(ref, () => ({ rewind: () => void (frame().scrollTop = 0) }));

  const gaps = [heights.between(0, Math.min(first, count)), heights.between(end, count)];
  const [above, below] = fromEnd ? gaps.reverse() : gaps;
  const [from, to] = toIndexes(first, end);
  return (
    <Skippable long={count > FIRST_ROWS}>
      <ScrollView {...scrolling} ref={scroller} style={fromEnd && styles.fromEnd}>
        <div style={filler}>{header}</div>
        <div ref={rows}>
          <div style={{ ...filler, height: above }} />
          {items.slice(from, to).map((item, at) => (
            <Cell
              key={keyOf(item, from + at)}
              item={item}
              index={from + at}
              renderItem={renderItem}
            />
          ))}
          <div style={{ ...filler, height: below }} />
        </div>
        <div style={filler}>{footer}</div>
      </ScrollView>
    </Skippable>
  );
}

// A reversed box scrolls from its bottom, while its one child keeps the rows in reading order.
const styles = StyleSheet.create({ fromEnd: { flexDirection: 'column-reverse' } });
