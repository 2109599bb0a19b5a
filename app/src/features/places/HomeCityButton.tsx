import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { act } from '@/data/act';
import { useMe } from '@/data/me';
import { Button } from '@/ui/Button';
import { CitySheet } from './CitySheet';

/** Saves the city that stands in for a position, without leaving the screen. */
export function HomeCityButton() {
  const { t } = useTranslation();
  const { firstName, homeCity } = useMe();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        kind={homeCity ? 'secondary' : 'primary'}
        icon={Building}
        label={homeCity ? t('places.city.shown', { city: homeCity.name }) : t('places.city.mine')}
        style={{ alignSelf: 'center' }}
        onPress={() => setOpen(true)}
      />
      <CitySheet
        title={t('profile.fields.homeCity')}
        open={open}
        onPick={(city) => act('PUT /me/profile', { body: { firstName, homeCity: city } })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
