import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/data/online';
import type { Read } from '@/data/read';
import { HomeCityButton } from '@/features/places/HomeCityButton';
import { useDevice } from '@/features/presence/device';
import { canLocate } from '@/features/presence/use-fixes';
import { usePosition } from '@/features/presence/use-position';
import { failureText } from '@/i18n/errors';
import { Banner } from '@/ui/Banner';
import { useWide } from '@/ui/theme';
import type { Nearby } from './NearbyList';

/** Says that the map failed to load, which city it shows for want of a position, or that it is empty. */
export function MapStatus({ read: { data, error, refetch } }: { read: Read<Nearby> }) {
  const { t } = useTranslation();
  const wide = useWide();
  const located = usePosition().source === 'device';
  const refused = useDevice(({ access }) => !!access && !canLocate(access));
  if (!useOnline()) return null;
  if (error) {
    const action = { label: t('common.retry'), onPress: refetch };
    return (
      <Banner tone="danger" title={t('map.notLoaded')} text={failureText(error)} action={action} />
    );
  }
  if (!located) return refused && <HomeCityButton />;
  // A wide window says it in its list.
  if (wide || !data || data.people.length + data.moments.length > 0) return null;
  const action = { label: t('map.quiet.host'), href: '/moments/new' };
  return <Banner tone="marigold" icon={Sun} text={t('map.quiet.text')} action={action} />;
}
