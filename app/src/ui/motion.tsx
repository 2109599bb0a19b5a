import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

let reduced = false;
const setReduced = (value: boolean) => (reduced = value);
void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

interface Timing {
  duration: number;
  easing: (time: number) => number;
}

/**
 * Runs once, at mount, and gives a way to pass through values at even steps. For those who asked
 * for less motion, it starts at the last value.
 */
export function useMotion({ duration, easing }: Timing, still = false) {
  const [moves] = useState(!still && !reduced);
  const [progress] = useState(() => new Animated.Value(moves ? 0 : 1));

  useEffect(() => {
    if (!moves) return;
    const useNativeDriver = Platform.OS !== 'web';
    const motion = Animated.timing(progress, { toValue: 1, duration, easing, useNativeDriver });
    motion.start();
    return () => motion.stop();
  }, [moves, progress, duration, easing]);

  const through = (...outputRange: number[]) =>
    progress.interpolate({
      inputRange: outputRange.map((_, step) => step / (outputRange.length - 1)),
      outputRange,
    });
  return { moves, through };
}

const ENTRANCES = {
  fade: { duration: 180, easing: Easing.out(Easing.quad), scale: 1, rise: 0 },
  rise: { duration: 240, easing: Easing.out(Easing.cubic), scale: 1, rise: 24 },
  pop: { duration: 420, easing: Easing.out(Easing.back(2)), scale: 0.6, rise: 0 },
};

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  entrance?: keyof typeof ENTRANCES;
  /** Skips the motion, for something that was already there. */
  still?: boolean;
}

/** Brings its content in when it mounts. */
export function Appear({ entrance = 'rise', still, style, children }: Props) {
  const { scale, rise, ...timing } = ENTRANCES[entrance];
  const { through } = useMotion(timing, still);
  const transform = [{ translateY: through(rise, 0) }, { scale: through(scale, 1) }];
  return (
    <Animated.View style={[style, { opacity: through(0, 1), transform }]}>{children}</Animated.View>
  );
}
