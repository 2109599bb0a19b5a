import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { Avatar } from '@/ui/Avatar';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { palettes, radius, space } from '@/ui/tokens';
import { ACTIVITY_ICONS } from '../activities';
import { useMomentWords } from '../words';

const EMBLEM = 64;
const RINGS = [104, 176, 256, 344];

/** The Moment as a poster on the notice board. It fades once the Moment is over. */
export function Cover({ moment, children }: { moment: Moment; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, start } = useMomentWords(moment);
  const { activity, host } = moment;
  const over = isOver(moment.state);
  const ink = over ? 'ink' : 'onMarigold';
  const Emblem = ACTIVITY_ICONS[activity];
  return (
    <View style={[styles.cover, over && styles.faded]}>
      <Stack row align="flex-start">
        <Stack grow gap="none">
          <Text variant="label" color={ink}>
            {t(`moments.activities.${activity}`)}
          </Text>
          <Text variant="small" color={ink}>
            {start}
          </Text>
        </Stack>
        <View aria-hidden style={styles.emblem}>
          {RINGS.map((size) => (
            <View key={size} style={[styles.ring, { width: size, height: size }]} />
          ))}
          <View>
            <Emblem size={EMBLEM - space.sm} strokeWidth={1.5} color={colors[ink]} />
          </View>
        </View>
      </Stack>
      <Text variant="display" level={1} color={ink}>
        {title}
      </Text>
      {host && (
        <Stack row gap="sm">
          <Avatar url={host.photoUrl} size={32} />
          <Text variant="label" color={ink} style={styles.host}>
            {moment.hosting
              ? t('moments.hostedByYou')
              : t('moments.hostedBy', { name: host.firstName })}
          </Text>
        </Stack>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cover: {
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.marigold,
  },
  faded: { backgroundColor: colors.line },
  emblem: {
    width: EMBLEM,
    height: EMBLEM,
    zIndex: -1,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '8deg' }],
  },
  ring: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: palettes.light.card,
    opacity: 0.09,
  },
  host: { flex: 1 },
}));
