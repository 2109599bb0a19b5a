import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import type { Point } from '#core/geo.ts';
import type { HomeCity } from '#core/profile/contract.ts';
import { services } from '@/data/services';
import { Sheet } from '@/ui/Sheet';
import { Search } from './Search';

interface Props {
  title: string;
  open: boolean;
  /** The sheet closes once this is done, and stays if it fails. */
  onPick: (city: HomeCity) => unknown;
  onClose: () => void;
}

const findCities = async (q: string, near: Point | undefined, signal: AbortSignal) =>
  (await services.data.call('GET /cities', { query: { q, ...near }, signal })).items;

export function CitySheet({ onPick, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet tall scroll={false} {...sheet}>
      <Search
        label={t('places.city.search')}
        nothing={t('places.city.nothing')}
        find={findCities}
        describe={({ name, region, countryName }) => ({
          icon: Building,
          title: name,
          subtitle: region ? `${region}, ${countryName}` : countryName,
        })}
        onPick={async ({ name, lat, lng }) => {
          await onPick({ name, lat, lng });
          sheet.onClose();
        }}
      />
    </Sheet>
  );
}
