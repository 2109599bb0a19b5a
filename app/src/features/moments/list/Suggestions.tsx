import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Suggestion } from '#core/moments/contract.ts';
import { MOST_SUGGESTIONS, usualIdeas } from '#core/moments/customs.ts';
import { MINUTE } from '#core/time.ts';
import { act } from '@/data/act';
import { useNow } from '@/data/now';
import { useRead } from '@/data/read';
import { useBrowsePoint } from '@/features/presence/use-position';
import { capitalize, clockTime, dayAndTime } from '@/i18n/times';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row, type RowProps } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { rememberMoment } from '../participation';
import { Poster } from '../Poster';
import { useFirstTime } from '../use-first-time';
import type { Filter } from './Filters';
import { useBrowseZone } from './use-browse-zone';

type Idea = Pick<Suggestion, 'activity' | 'startsAt' | 'timeZone'> & { placeName?: string };

function IdeaRow({ idea, ...row }: { idea: Idea } & Partial<RowProps>) {
  const { t } = useTranslation();
  const { activity, startsAt, timeZone, placeName } = idea;
  const start = capitalize(dayAndTime(startsAt, useNow(), timeZone));
  return (
    <Row
      leading={
        <Poster square activity={activity} time={clockTime(startsAt, timeZone)} height={52} />
      }
      title={t(`moments.activities.${activity}`)}
      subtitle={placeName ? `${start} · ${placeName}` : start}
      {...row}
    />
  );
}

/** Where no place is known, each opens the form, for the host to choose one. */
function Ideas({ activity, day }: Filter) {
  const { t } = useTranslation();
  const timeZone = useBrowseZone();
  const ideas = usualIdeas(timeZone, useNow(), { activity, day }).slice(0, MOST_SUGGESTIONS);
  if (ideas.length === 0) return null;
  return (
    <Section title={t('moments.suggestions.ideas')} hint={t('moments.suggestions.ideasHint')}>
      <Card flush>
        {ideas.map((params) => (
          <IdeaRow
            key={params.activity}
            idea={{ ...params, timeZone }}
            href={`/moments/new?activity=${params.activity}&startsAt=${params.startsAt}`}
          />
        ))}
      </Card>
    </Section>
  );
}

/** Moments at real places nearby, each ready to host in one tap. */
export function Suggestions({ activity, day }: Filter) {
  const { t } = useTranslation();
  const point = useBrowsePoint();
  const firstTime = useFirstTime('host');
  const { data, error } = useRead(
    'GET /moments/suggestions',
    point && { query: { ...point, activity, day } },
    { refetchInterval: 5 * MINUTE },
  );
  if (point && !data && !error) return null;
  if (!data?.items.length) return <Ideas activity={activity} day={day} />;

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
          <IdeaRow
            key={idea.activity}
            idea={idea}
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
