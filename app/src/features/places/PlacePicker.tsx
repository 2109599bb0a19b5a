import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { distance } from '#core/geo.ts';
import type { Place } from '#core/places/contract.ts';
import { PARIS } from '#core/places/paris.ts';
import { services } from '@/data/services';
import { usePosition } from '@/features/presence/use-position';
import { Button } from '@/ui/Button';
import type { FieldProps } from '@/ui/fields/Field';
import { Sheet } from '@/ui/Sheet';
import { distanceText } from './distances';
import { PickerField } from './PickerField';
import { PinDrop, type PickedPlace } from './PinDrop';
import { Search } from './Search';

interface Props extends FieldProps {
  value: PickedPlace | null;
  onChange: (place: PickedPlace) => unknown;
}

// prettier-ignore
const ICONS = { cafe: Coffee, bar: Wine, restaurant: Utensils, park: Trees, gym: Dumbbell, museum: Landmark, other: MapPin };

export function PlacePicker({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const { point } = usePosition();
  const [step, setStep] = useState<'closed' | 'search' | 'pin'>('closed');
  const [sought, setSought] = useState('');

  function search() {
    setSought('');
    setStep('search');
  }

  function pick({ name, lat, lng, timeZone }: PickedPlace) {
    setStep('closed');
    onChange({ name, lat, lng, timeZone });
  }

  const describe = (place: Place) => ({
    icon: ICONS[place.category],
    tone: 'marigold' as const,
    title: place.name,
    subtitle: [
      t(`places.categories.${place.category}`),
      point && distanceText(distance(point, place)),
      place.address,
    ]
      .filter(Boolean)
      .join(' · '),
  });

  const pinning = step === 'pin';
  return (
    <>
      <PickerField
        {...field}
        chosen={value?.name}
        placeholder={t('places.place.choose')}
        onOpen={search}
      />
      <Sheet
        tall={!pinning}
        scroll={pinning}
        open={step !== 'closed'}
        title={pinning ? t('places.pin.drop') : field.label}
        onClose={() => setStep('closed')}
        footer={
          !pinning && (
            <Button
              kind="secondary"
              icon={MapPin}
              label={t('places.pin.drop')}
              onPress={() => setStep('pin')}
            />
          )
        }
      >
        {pinning ? (
          <>
            <PinDrop start={value ?? point ?? PARIS} startName={sought} onPick={pick} />
            <Button small kind="quiet" label={t('places.pin.back')} onPress={search} />
          </>
        ) : (
          <Search
            label={t('places.place.search')}
            placeholder={t('places.place.example')}
            nothing={t('places.place.nothing')}
            noneNear={t('places.place.noneNear')}
            onType={setSought}
            find={(text, near, signal) => services.places.search(text, near, signal)}
            describe={describe}
            onPick={pick}
          />
        )}
      </Sheet>
    </>
  );
}
