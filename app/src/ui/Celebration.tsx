import type { ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { upTo } from '#core/up-to.ts';
import { Appear, useMotion } from './motion';
import { useTheme } from './theme';
import { radius } from './tokens';

const DOTS = 14;
const FLIGHT = { duration: 700, easing: Easing.out(Easing.quad) };

function Burst({ size }: { size: number }) {
  const { colors } = useTheme();
  const { moves, through } = useMotion(FLIGHT);
  if (!moves) return null;
  const width = 3 + size / 30;
  return (
    <View aria-hidden testID="burst" style={styles.burst}>
      {upTo(1, DOTS).map((dot) => {
        const reach = size / 2 + width * (dot % 2 ? 3 : 5);
        const style = {
          width,
          backgroundColor: dot % 2 ? colors.teal : colors.marigold,
          opacity: through(0, 1, 1, 1, 0),
          transform: [{ rotate: `${(360 * dot) / DOTS}deg` }, { translateY: through(0, reach) }],
        };
        return <Animated.View key={dot} style={[styles.dot, style]} />;
      })}
    </View>
  );
}

interface Props {
  /** What there is to celebrate, if anything. Each new one plays once. */
  occasion: string | undefined;
  /** The content's width, in points. */
  size: number;
  children: ReactNode;
}

/** Pops its content in a burst of dots: a reveal, a new Connection, a taken seat. */
export function Celebration({ occasion, size, children }: Props) {
  return (
    <View key={occasion}>
      {!!occasion && <Burst size={size} />}
      <Appear entrance="pop" still={!occasion}>
        {children}
      </Appear>
    </View>
  );
}

const styles = StyleSheet.create({
  burst: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  dot: { position: 'absolute', aspectRatio: 1, borderRadius: radius.round },
});
