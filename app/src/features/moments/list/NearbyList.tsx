import { useIsFocused } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { useNow } from '@/data/now';
import { usePages } from '@/data/pages';
import { HomeCityButton } from '@/features/places/HomeCityButton';
import { useBrowsePoint } from '@/features/presence/use-position';
import { dayOf, dayTitle } from '@/i18n/times';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { List } from '@/ui/List';
import { MomentRow } from '../MomentRow';
import { underHeadings } from '@/ui/under-headings';
import { BROWSING_REFRESH_MS } from '../use-moment';
import { Filters, type Filter } from './Filters';
import { Prompts } from './Prompts';
import { Suggestions } from './Suggestions';
import { useBrowseZone } from './use-browse-zone';

export function NearbyList() {
  const { t } = useTranslation();
  const point = useBrowsePoint();
  const [filter, setFilter] = useState<Filter>({});
  const now = useNow();
  const zone = useBrowseZone();
  const pages = usePages('GET /moments', point && { query: { ...point, ...filter } }, {
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: BROWSING_REFRESH_MS,
    keepPrevious: true,
  });

  if (!point) {
    return (
      <Empty
        icon={MapPin}
        title={t('moments.nearby.nowhere')}
        text={t('moments.nearby.nowhereText')}
      >
        <HomeCityButton />
      </Empty>
    );
  }

  const groupOf = ({ startsAt, timeZone }: Moment) =>
    dayTitle(dayOf(Math.max(Date.parse(startsAt), now), timeZone), now, timeZone);
  const filtered = Object.values(filter).some(Boolean);
  const alerts = (
    <Button
      small
      kind="quiet"
      icon={BellRing}
      label={t('moments.alerts.nearby')}
      href="/settings/alerts"
    />
  );
  return (
    <List
      pages={pages}
      keyOf={(moment) => moment.id}
      renderItem={underHeadings(pages.items, groupOf, (moment) => (
        <MomentRow underDay moment={moment} />
      ))}
      header={
        <>
          <Prompts />
          {(filtered || pages.items.length > 0) && (
            <Filters value={filter} onChange={setFilter} timeZone={zone} />
          )}
        </>
      }
      footer={alerts}
      empty={
        <Empty
          icon={Sun}
          tone="marigold"
          title={filtered ? t('moments.nearby.noMatch') : t('moments.nearby.empty')}
          text={t('moments.nearby.emptyText')}
          action={
            filtered
              ? { label: t('moments.filters.clear'), onPress: () => setFilter({}) }
              : undefined
          }
        >
          <Suggestions {...filter} />
          {alerts}
        </Empty>
      }
    />
  );
}
