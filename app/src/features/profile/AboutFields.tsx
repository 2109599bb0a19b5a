import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SPOKEN_LANGUAGES } from '#core/languages.ts';
import { LIMITS } from '#core/limits.ts';
import { INTERESTS } from '#core/profile/interests.ts';
import { CityPicker } from '@/features/places/CityPicker';
import { ChipsField, SwitchField, TextField, useField } from '@/ui/form';
import type { ProfileValues } from './profile-form';

/** The parts of a profile that may stay empty. */
export function AboutFields({ control }: { control: Control<ProfileValues> }) {
  const { t } = useTranslation();
  const homeCity = useField({ control, name: 'homeCity' });
  return (
    <>
      <CityPicker label={t('profile.fields.homeCity')} {...homeCity} />
      <ChipsField
        control={control}
        name="interests"
        label={t('profile.fields.interests')}
        most={LIMITS.interests}
        foldAfter={12}
        options={INTERESTS.map((value) => ({ value, label: t(`profile.interests.${value}`) }))}
      />
      <TextField
        control={control}
        name="bio"
        multiline
        label={t('profile.fields.bio')}
        placeholder={t('profile.fields.bioExample')}
        hint={t('profile.fields.bioHint')}
        limit={LIMITS.text.bio}
      />
      <ChipsField
        control={control}
        name="languages"
        label={t('profile.fields.languages')}
        most={LIMITS.spokenLanguages}
        foldAfter={5}
        options={SPOKEN_LANGUAGES.map((value) => ({
          value,
          label: t(`profile.languages.${value}`),
        }))}
      />
      <SwitchField
        control={control}
        name="newInTown"
        label={t('profile.fields.newInTown')}
        hint={t('profile.fields.newInTownHint')}
      />
    </>
  );
}
