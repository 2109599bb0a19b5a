import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/data/online';
import type { Read } from '@/data/read';
import { usePosition } from '@/features/presence/use-position';
import { failureText } from '@/i18n/errors';
import { Banner } from '@/ui/Banner';
import { useWide } from '@/ui/theme';
import type { Nearby } from './NearbyList';

/** Says that the map failed to load, or that there is nothing on it. */
export function MapStatus({ read: { data, error, refetch } }: { read: Read<Nearby> }) {
  const { t } = useTranslation();
  const wide = useWide();
  const located = usePosition().source === 'device';
  if (!useOnline()) return null;
  if (error) {
    const action = { label: t('common.retry'), onPress: refetch };
    return (
      <Banner tone="danger" title={t('map.notLoaded')} text={failureText(error)} action={action} />
    );
  }
  // A wide window says it in its list, and a member with no location has a banner already.
  if (wide || !located || !data || data.people.length + data.moments.length > 0) return null;
  const action = { label: t('map.quiet.host'), href: '/moments/new' };
  return <Banner tone="marigold" icon={Sun} text={t('map.quiet.text')} action={action} />;
}
