import { useRef, useState, type TouchEvent } from 'react';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';

/** How far the list moves down, in points, for a pull to count. It follows the finger at half speed. */
const ENOUGH = 56;

const fingerY = (event: TouchEvent) => event.touches[0]?.clientY ?? 0;

/** react-native-web's own does nothing. A scroll view puts itself inside it, as its last child. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps) {
  const startY = useRef<number>(undefined);
  const [pulled, setPulled] = useState(0);
  const gap = refreshing ? ENOUGH : pulled;

  function start(event: TouchEvent) {
    const atTop = event.currentTarget.lastElementChild?.scrollTop === 0;
    // React also brings here the touches in a sheet that the screen has opened.
    const own = event.currentTarget.contains(event.target as Node);
    startY.current = atTop && own ? fingerY(event) : undefined;
  }

  function move(event: TouchEvent) {
    if (startY.current === undefined) return;
    setPulled(Math.max(0, Math.min(ENOUGH, (fingerY(event) - startY.current) / 2)));
  }

  function end() {
    if (pulled === ENOUGH) void onRefresh?.();
    setPulled(0);
  }

  return (
    <div
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}
      onTouchStart={start}
      onTouchMove={move}
      onTouchEnd={end}
      onTouchCancel={() => setPulled(0)}
    >
      {gap > 0 && (
        <View aria-hidden style={{ height: gap, opacity: gap / ENOUGH, justifyContent: 'center' }}>
          <ActivityIndicator color={tintColor} />
        </View>
      )}
      {children}
    </div>
  );
}
