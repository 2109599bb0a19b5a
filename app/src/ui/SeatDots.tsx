import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { upTo } from '#core/up-to.ts';
import { Celebration } from './Celebration';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

const LARGE = 18;

function LargeSeat({ taken }: { taken: boolean }) {
  const styles = useStyles();
  const [wasFree, setWasFree] = useState(false);
  if (!taken && !wasFree) setWasFree(true);
  return (
    <Celebration occasion={taken && wasFree ? 'taken' : undefined} size={LARGE}>
      <View style={[styles.seat, styles.large, taken && styles.taken]} />
    </Celebration>
  );
}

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
      {upTo(1, spots).map((seat) =>
        large ? (
          <LargeSeat key={seat} taken={seat <= taken} />
        ) : (
          <View key={seat} style={[styles.seat, seat <= taken && styles.taken]} />
        ),
      )}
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
  large: { width: LARGE, height: LARGE },
}));
