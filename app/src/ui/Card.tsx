import { View, type ViewProps } from 'react-native';
import { makeStyles, useTheme } from './theme';
import { radius, space, tones, type Tone } from './tokens';

interface Props extends ViewProps {
  tone?: Tone;
  /** No padding or gap, for rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ tone, flush, style, ...rest }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ground = tone && colors[tones[tone].ground];
  return (
    <View
      {...rest}
      style={[
        styles.card,
        flush ? styles.flush : styles.padded,
        !!ground && { backgroundColor: ground, borderColor: ground },
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
}));
