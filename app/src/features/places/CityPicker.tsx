import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '#core/geo.ts';
import type { HomeCity } from '#core/profile/contract.ts';
import { services } from '@/data/services';
import type { FieldProps } from '@/ui/fields/Field';
import { Sheet } from '@/ui/Sheet';
import { PickerField } from './PickerField';
import { Search } from './Search';

interface Props extends FieldProps {
  value: HomeCity | null;
  onChange: (city: HomeCity) => unknown;
}

const findCities = async (q: string, near: Point | undefined, signal: AbortSignal) =>
  (await services.data.call('GET /cities', { query: { q, ...near }, signal })).items;

export function CityPicker({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        chosen={value?.name}
        placeholder={t('places.city.choose')}
        onOpen={() => setOpen(true)}
      />
      <Sheet tall scroll={false} open={open} title={field.label} onClose={() => setOpen(false)}>
        <Search
          label={t('places.city.search')}
          nothing={t('places.city.nothing')}
          find={findCities}
          describe={({ name, region, countryName }) => ({
            icon: Building,
            title: name,
            subtitle: region ? `${region}, ${countryName}` : countryName,
          })}
          onPick={({ name, lat, lng }) => {
            setOpen(false);
            onChange({ name, lat, lng });
          }}
        />
      </Sheet>
    </>
  );
}
