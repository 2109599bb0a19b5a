import { useIsFocused } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/data/pages';
import { useRead } from '@/data/read';
import { HomeCityButton } from '@/features/places/HomeCityButton';
import { useBrowsePoint } from '@/features/presence/use-position';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { List } from '@/ui/List';
import { MomentRow } from '../MomentRow';
import { BROWSING_REFRESH_MS } from '../use-moment';
import { Filters, type Filter } from './Filters';
import { Prompts } from './Prompts';
import { Suggestions } from './Suggestions';

export function NearbyList() {
  const { t } = useTranslation();
  const point = useBrowsePoint();
  const [filter, setFilter] = useState<Filter>({});
  const zone = useRead('GET /time-zone', point && { query: point }, { staleTime: Infinity });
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
      renderItem={(moment) => <MomentRow moment={moment} />}
      header={
        <>
          <Prompts />
          {(filtered || pages.items.length > 0) && (
            <Filters value={filter} onChange={setFilter} timeZone={zone.data?.timeZone} />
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
