import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { isOver } from '#core/moments/lifecycle.ts';
import { clockTime } from '@/i18n/times';
import { Avatar } from '@/ui/Avatar';
import { Stack } from '@/ui/Stack';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useWide } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { Poster } from '../Poster';
import { Seats } from '../Seats';
import { StatusTag } from '../StatusTag';
import { useWhen } from '../words';

/** The Moment as a poster on the notice board. It fades once the Moment is over. */
export function Cover({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const { activity, host, language, state } = moment;
  return (
    <Stack>
      <Poster
        activity={activity}
        time={clockTime(moment.startsAt, moment.timeZone)}
        height={useWide() ? 232 : 172}
        faded={isOver(state)}
      />
      <Stack gap="xs" style={{ marginTop: space.xs }}>
        <Text variant="label" color={isOver(state) ? 'muted' : 'amber'}>
          {t(`moments.activities.${activity}`)} · {useWhen(moment)}
        </Text>
        <Text variant="display" level={1}>
          {moment.title}
        </Text>
      </Stack>
      <Stack row wrap gap="sm" aria-live="polite">
        {host && (
          <Stack row gap="sm" style={{ flexShrink: 1, marginRight: space.xs }}>
            <Avatar url={host.photoUrl} size={32} />
            <Text variant="label" style={{ flexShrink: 1 }}>
              {moment.hosting
                ? t('moments.hostedByYou')
                : t('moments.hostedBy', { name: host.firstName })}
            </Text>
          </Stack>
        )}
        {(!moment.hosting || isOver(state)) && <StatusTag moment={moment} />}
        {moment.audience === 'invite' && <Tag icon={Lock} label={t('moments.audiences.invite')} />}
        {language && <Tag icon={Languages} label={t(`profile.languages.${language}`)} />}
      </Stack>
      {!isOver(state) && <Seats moment={moment} large />}
    </Stack>
  );
}
