import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useTheme } from '@/ui/theme';

export const PIN = { width: 44, height: 52 };

const OUTLINE = 'M22 50.5 12.2 39.4a20 20 0 1 1 19.6 0Z';

export function Pin({
  color = 'marigold',
  children,
}: {
  color?: 'marigold' | 'teal';
  children?: ReactNode;
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.pin}>
      <Svg width={PIN.width} height={PIN.height}>
        <Ellipse cx={22} cy={49.5} rx={7} ry={2.5} fill={colors.scrim} opacity={0.4} />
        <Path
          d={OUTLINE}
          fill={colors[color]}
          stroke={colors.card}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {!children && <Circle cx={22} cy={22} r={6} fill={colors.card} />}
      </Svg>
      <View style={styles.head}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN.width, height: PIN.height },
  head: {
    position: 'absolute',
    width: PIN.width,
    height: PIN.width,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
