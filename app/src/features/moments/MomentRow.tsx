import { View } from 'react-native';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { clockTime } from '@/i18n/times';
import { Avatar } from '@/ui/Avatar';
import { Row, type RowProps } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Poster } from './Poster';
import { Seats } from './Seats';
import { StatusTag } from './StatusTag';
import { useWhen } from './words';

interface Props extends Partial<RowProps> {
  moment: Moment;
  /** A heading above it names the day. */
  underDay?: boolean;
}

export function MomentRow({ moment, underDay, ...row }: Props) {
  const styles = useStyles();
  const start = useWhen(moment, underDay);
  const { activity, title, host, placeName } = moment;
  const over = isOver(moment.state);
  const picture = (
    <View style={styles.picture}>
      <Poster
        square
        activity={activity}
        time={clockTime(moment.startsAt, moment.timeZone)}
        height={68}
        faded={over}
      />
      {host && (
        <View style={styles.host}>
          <Avatar url={host.photoUrl} size={26} />
        </View>
      )}
    </View>
  );
  return (
    <Row title={title} leading={picture} href={`/moments/${moment.id}`} trailing={false} {...row}>
      <Text variant="label" color={over ? 'muted' : 'amber'}>
        {start}
      </Text>
      {!!placeName && (
        <Text variant="small" color="muted">
          {placeName}
        </Text>
      )}
      <Stack row wrap gap="sm" style={styles.state}>
        {!over && <Seats moment={moment} />}
        <StatusTag moment={moment} />
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picture: { alignSelf: 'flex-start', marginRight: space.xs },
  host: {
    position: 'absolute',
    right: -space.sm,
    bottom: -space.sm,
    borderWidth: 2,
    borderColor: colors.paper,
    borderRadius: radius.round,
  },
  state: { marginTop: 2 },
}));
