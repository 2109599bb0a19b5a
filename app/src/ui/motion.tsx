import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

let reduced = false;
const setReduced = (value: boolean) => (reduced = value);
void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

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

/** Brings its content in when it mounts, or at once for those who asked for less motion. */
export function Appear({ entrance = 'rise', still, style, children }: Props) {
  const { duration, easing, scale, rise } = ENTRANCES[entrance];
  const [moves] = useState(!still && !reduced);
  const [progress] = useState(() => new Animated.Value(moves ? 0 : 1));

  useEffect(() => {
    if (!moves) return;
    const useNativeDriver = Platform.OS !== 'web';
    const motion = Animated.timing(progress, { toValue: 1, duration, easing, useNativeDriver });
    motion.start();
    return () => motion.stop();
  }, [moves, progress, duration, easing]);

  const between = (from: number, to: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const transform = [{ translateY: between(rise, 0) }, { scale: between(scale, 1) }];
  return (
    <Animated.View style={[style, { opacity: progress, transform }]}>{children}</Animated.View>
  );
}

/** Pops its content each time `value` changes while on screen: a reveal, a taken seat. */
export function Pop({ value, ...rest }: { value: string | number | boolean } & Props) {
  const [first] = useState(value);
  return <Appear key={String(value)} entrance="pop" still={value === first} {...rest} />;
}
