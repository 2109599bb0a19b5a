import { View } from 'react-native';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { Avatar } from '@/ui/Avatar';
import { IconTile } from '@/ui/Icon';
import { Row, type RowProps } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { ACTIVITY_ICONS } from './activities';
import { Seats } from './Seats';
import { StatusTag } from './StatusTag';
import { useMomentWords } from './words';

export function MomentRow({ moment, ...row }: { moment: Moment } & Partial<RowProps>) {
  const styles = useStyles();
  const { title, start } = useMomentWords(moment);
  const { host, placeName } = moment;
  const over = isOver(moment.state);
  const picture = (
    <View style={styles.picture}>
      <IconTile
        icon={ACTIVITY_ICONS[moment.activity]}
        tone={over ? 'neutral' : 'marigold'}
        size={56}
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
      <Text variant="small" color="muted">
        <Text variant="label" color={over ? 'muted' : 'amber'}>
          {start}
        </Text>
        {!!placeName && ` · ${placeName}`}
      </Text>
      <Stack row wrap gap="sm" style={styles.state}>
        <StatusTag moment={moment} />
        {!over && <Seats moment={moment} />}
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
