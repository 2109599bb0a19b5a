import { useTranslation } from 'react-i18next';
import { useOnline } from '@/data/online';
import type { Read } from '@/data/read';
import { HomeCityButton } from '@/features/places/HomeCityButton';
import { canLocate } from '@/features/presence/access';
import { useDevice } from '@/features/presence/device';
import { usePosition } from '@/features/presence/use-position';
import { failureText } from '@/i18n/errors';
import { Banner } from '@/ui/Banner';

/** Says that the map failed to load, or which city it shows for want of a position. */
export function MapStatus({ read: { error, refetch } }: { read: Read<unknown> }) {
  const { t } = useTranslation();
  const located = usePosition().source === 'device';
  const refused = useDevice(({ access, lost }) => !!access && (!canLocate(access) || !!lost));
  if (!useOnline()) return null;
  if (error) {
    const action = { label: t('common.retry'), onPress: refetch };
    return (
      <Banner tone="danger" title={t('map.notLoaded')} text={failureText(error)} action={action} />
    );
  }
  return !located && refused && <HomeCityButton />;
}
