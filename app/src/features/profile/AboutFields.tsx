import { Fragment, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ABOUT } from '#core/profile/about.ts';
import { CityPicker } from '@/features/places/CityPicker';
import { ChipsField, SwitchField, TextField, useField } from '@/ui/form';
import type { ProfileValues } from './profile-form';

/** The parts of a profile that may stay empty. */
export function AboutFields({ control }: { control: Control<ProfileValues> }) {
  const { t } = useTranslation();
  const homeCity = useField({ control, name: 'homeCity' });
  const inputs: Record<Exclude<keyof ProfileValues, 'firstName'>, ReactNode> = {
    homeCity: (
      <CityPicker
        label={t('profile.fields.homeCity')}
        hint={t('profile.fields.homeCityHint')}
        {...homeCity}
      />
    ),
    interests: (
      <ChipsField
        control={control}
        name="interests"
        label={t('profile.fields.interests')}
        most={ABOUT.interests.most}
        foldAfter={12}
        options={ABOUT.interests.of.map((value) => ({
          value,
          label: t(`profile.interests.${value}`),
        }))}
      />
    ),
    bio: (
      <TextField
        control={control}
        name="bio"
        multiline
        label={t('profile.fields.bio')}
        placeholder={t('profile.fields.bioExample')}
        hint={t('profile.fields.bioHint')}
        limit={ABOUT.bio.most}
      />
    ),
    languages: (
      <ChipsField
        control={control}
        name="languages"
        label={t('profile.fields.languages')}
        most={ABOUT.languages.most}
        foldAfter={5}
        options={ABOUT.languages.of.map((value) => ({
          value,
          label: t(`profile.languages.${value}`),
        }))}
      />
    ),
    newInTown: (
      <SwitchField
        control={control}
        name="newInTown"
        label={t('profile.fields.newInTown')}
        hint={t('profile.fields.newInTownHint')}
      />
    ),
  };
  return Object.entries(inputs).map(([name, input]) => <Fragment key={name}>{input}</Fragment>);
}
