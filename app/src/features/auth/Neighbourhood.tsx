import Coffee from 'lucide-react-native/icons/coffee';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Icon } from '@/ui/Icon';
import { makeStyles, useTheme } from '@/ui/theme';
import { radius, shadow } from '@/ui/tokens';
import { ringArcs } from '@/ui/RevealRing';

const COLUMNS = [-76, 12, 100, 188, 276, 364];
const ROWS = [-68, -8, 52, 112, 172, 232];
const PARKS = ['12 -8', '276 112', '188 172'];

interface NeighbourProps {
  x: number;
  y: number;
  crossings: number;
  figure: string;
}

function Neighbour({ x, y, crossings, figure }: NeighbourProps) {
  const { colors } = useTheme();
  const ring = { fill: 'none', strokeWidth: 4, strokeLinecap: 'round' } as const;
  return (
    <G transform={`translate(${x} ${y}) rotate(9)`}>
      <Circle r={37} fill={colors.card} />
      <Path {...ring} d={ringArcs(0, 5, 0, 31)} stroke={colors.line} />
      <Path {...ring} d={ringArcs(0, crossings, 0, 31)} stroke={colors.teal} />
      <Circle r={25} fill={colors.sunken} />
      <Circle cy={-5} r={9} fill={figure} />
      <Path d="M-17 18.3A18.5 18.5 0 0 1 17 18.3A25 25 0 0 1-17 18.3" fill={figure} />
    </G>
  );
}

/** Two neighbours whose daily walks cross at a café. */
export function Neighbourhood() {
  const { colors } = useTheme();
  const styles = useStyles();
  const steps = { fill: 'none', strokeWidth: 5, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 210"
        preserveAspectRatio="xMidYMid slice"
        style={styles.drawing}
      >
        <G transform="rotate(-9 180 105)">
          {COLUMNS.flatMap((x) =>
            ROWS.map((y) => (
              <Rect
                key={`${x} ${y}`}
                {...{ x, y, width: 72, height: 46, rx: 12 }}
                fill={PARKS.includes(`${x} ${y}`) ? colors.tealSoft : colors.sunken}
              />
            )),
          )}
          <G {...steps} strokeDasharray="0.1 10">
            <Path d="M92 150V117Q92 105 104 105H256Q268 105 268 117V260" stroke={colors.teal} />
            <Path d="M290 45H192Q180 45 180 57V153Q180 165 168 165H-40" stroke={colors.marigold} />
          </G>
          <Neighbour x={78} y={112} crossings={3} figure={colors.teal} />
          <Neighbour x={284} y={68} crossings={1} figure={colors.marigold} />
        </G>
      </Svg>
      <View style={styles.cafe}>
        <Icon icon={Coffee} color="onMarigold" size={26} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 150,
    maxHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  drawing: { position: 'absolute' },
  cafe: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.marigold,
    boxShadow: shadow.floating,
  },
}));
