import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HomeCity } from '#core/profile/contract.ts';
import type { FieldProps } from '@/ui/fields/Field';
import { CitySheet } from './CitySheet';
import { PickerField } from './PickerField';

interface Props extends FieldProps {
  value: HomeCity | null;
  onChange: (city: HomeCity) => unknown;
}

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
      <CitySheet title={field.label} open={open} onPick={onChange} onClose={() => setOpen(false)} />
    </>
  );
}
