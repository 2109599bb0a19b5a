import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pop } from './motion';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props {
  spots: number;
  taken: number;
  /** On a Moment's own screen, where a seat pops as it is taken. */
  large?: boolean;
}

export function SeatDots({ spots, taken, large }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.seats', { count: taken, spots })}
      style={styles.seats}
    >
      {Array.from({ length: spots }, (_, seat) => {
        const style = [styles.seat, seat < taken && styles.taken];
        return large ? (
          <Pop key={seat} value={seat < taken} style={[style, styles.large]} />
        ) : (
          <View key={seat} style={style} />
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  seats: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  seat: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  taken: { backgroundColor: colors.marigold, borderColor: colors.marigold },
  large: { width: 18, height: 18 },
}));
