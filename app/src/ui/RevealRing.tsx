import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Avatar } from './Avatar';
import { useTheme } from './theme';

const SEGMENTS = 5;
/** The share of the circle left open at each end of a segment. */
const GAP = 0.016;

/** The arcs of the segments from `first` up to `end`, clockwise from the top. */
export function ringArcs(first: number, end: number, centre: number, radius: number) {
  const at = (turn: number) =>
    `${centre + radius * Math.sin(2 * Math.PI * turn)} ${centre - radius * Math.cos(2 * Math.PI * turn)}`;
  return Array.from({ length: end - first }, (_, index) => {
    const start = (first + index) / SEGMENTS;
    return `M${at(start + GAP)}A${radius} ${radius} 0 0 1 ${at(start + 1 / SEGMENTS - GAP)}`;
  }).join('');
}

interface Props {
  crossings: number;
  url?: string;
  initial?: string;
  size?: number;
}

/** A photo inside five segments, one filled for each crossing. */
export function RevealRing({ crossings, url, initial, size = 64 }: Props) {
  const { colors } = useTheme();
  const filled = Math.min(crossings, SEGMENTS);
  const width = 2 + size / 40;
  const radius = (size - width) / 2;
  const line = { fill: 'none', strokeWidth: width, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path {...line} d={ringArcs(0, filled, size / 2, radius)} stroke={colors.teal} />
        <Path {...line} d={ringArcs(filled, SEGMENTS, size / 2, radius)} stroke={colors.line} />
      </Svg>
      <Avatar url={url} initial={initial} size={size - 2 * Math.round(2 * width)} />
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
