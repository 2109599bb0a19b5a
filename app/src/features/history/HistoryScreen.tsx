import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '#core/history/contract.ts';
import { useNow } from '@/data/now';
import { usePages } from '@/data/pages';
import { todayAtLatest } from '@/features/crossings/past-day';
import { Poster } from '@/features/moments/Poster';
import { PersonRow } from '@/features/people/PersonRow';
import { clockTime, dayTitle } from '@/i18n/times';
import { Empty } from '@/ui/Empty';
import { Choice } from '@/ui/fields/Chips';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { underHeadings } from '@/ui/under-headings';

const FILTERS = [undefined, 'moment', 'meetup', 'connection', 'crossing'] as const;

function Entry({ entry: { kind, person, moment, placeCategory } }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const what = t(`history.kinds.${kind}`, { count: person?.crossings ?? 0 });
  const where = placeCategory ? t(`crossings.places.${placeCategory}`) : moment?.placeName;
  const subtitle = where ? `${what} · ${where}` : what;
  if (moment) {
    const time = clockTime(moment.startsAt, moment.timeZone);
    return (
      <Row
        leading={<Poster square activity={moment.activity} time={time} height={56} />}
        title={moment.title}
        subtitle={subtitle}
        href={`/moments/${moment.id}`}
        trailing={false}
      />
    );
  }
  if (!person) return null;
  return <PersonRow person={person} subtitle={subtitle} trailing={false} />;
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const [kind, setKind] = useState<HistoryEntry['kind']>();
  const pages = usePages('GET /history', { query: { kind } }, { keepPrevious: true, staleTime: 0 });
  // A Moment at which the member met up is listed as that meetup too, and once is enough.
  const items = pages.items.filter(
    (entry) => kind ?? !(entry.kind === 'moment' && entry.moment?.attended),
  );
  const dayOf = ({ day }: HistoryEntry) => dayTitle(todayAtLatest(day, now), now);
  return (
    <Screen title={t('history.title')} back="/crossings" layout="fixed">
      <List
        pages={{ ...pages, items }}
        keyOf={(entry) => `${entry.day} ${entry.kind} ${(entry.moment ?? entry.person)?.id}`}
        header={
          <Choice
            scroll
            hideLabel
            label={t('history.show')}
            options={FILTERS.map((value) => ({
              value,
              label: t(`history.filters.${value ?? 'all'}`),
            }))}
            value={kind}
            onChange={setKind}
          />
        }
        renderItem={underHeadings(items, dayOf, (entry) => (
          <Entry entry={entry} />
        ))}
        empty={
          <Empty
            icon={BookOpen}
            title={t('history.empty.title')}
            text={t('history.empty.text')}
            action={{ label: t('moments.browse'), href: '/moments' }}
          />
        }
      />
    </Screen>
  );
}
