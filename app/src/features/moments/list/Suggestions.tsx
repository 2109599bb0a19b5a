import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Suggestion } from '#core/moments/contract.ts';
import { MINUTE } from '#core/time.ts';
import { act } from '@/data/act';
import { useNow } from '@/data/now';
import { useRead } from '@/data/read';
import { useBrowsePoint } from '@/features/presence/use-position';
import { capitalize, dayAndTime } from '@/i18n/times';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { ACTIVITY_ICONS } from '../activities';
import { rememberMoment } from '../participation';
import { useFirstTime } from '../use-first-time';
import type { Filter } from './Filters';

/** Moments at real places nearby, each ready to host in one tap. */
export function Suggestions({ activity, day }: Filter) {
  const { t } = useTranslation();
  const now = useNow();
  const point = useBrowsePoint();
  const firstTime = useFirstTime('host');
  const { data } = useRead(
    'GET /moments/suggestions',
    point && { query: { ...point, activity, day } },
    { refetchInterval: 5 * MINUTE },
  );
  if (!data?.items.length) return null;

  async function host(body: Suggestion) {
    if (!(await firstTime.agreed())) return;
    const moment = await act('POST /moments', { body });
    rememberMoment(moment);
    router.push(`/moments/${moment.id}`);
  }

  return (
    <Section title={t('moments.suggestions.title')}>
      <Card flush>
        {data.items.map((idea) => (
          <Row
            key={`${idea.activity} ${idea.lat} ${idea.lng}`}
            icon={ACTIVITY_ICONS[idea.activity]}
            tone="marigold"
            title={t(`moments.activities.${idea.activity}`)}
            subtitle={`${capitalize(dayAndTime(idea.startsAt, now, idea.timeZone))} · ${idea.placeName}`}
            actions={
              <Button
                small
                kind="secondary"
                label={t('moments.suggestions.host')}
                spokenLabel={t('moments.suggestions.hostThis', { title: idea.title })}
                onPress={() => host(idea)}
              />
            }
          />
        ))}
      </Card>
      {firstTime.sheet}
    </Section>
  );
}
