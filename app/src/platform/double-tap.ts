import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { withinMs: 300, withinPoints: 24 };

let last = { at: 0, x: 0, y: 0 };

/** Holds across controls: the first tap often puts another one under the finger. */
export function followsTap(event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A screen reader's activation has no position.
  if (!x || !y) return false;
  const before = last;
  last = { at: Date.now(), x, y };
  return (
    last.at - before.at < DOUBLE_TAP.withinMs &&
    Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP.withinPoints
  );
}
