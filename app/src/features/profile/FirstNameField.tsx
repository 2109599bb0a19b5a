import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ABOUT } from '#core/profile/about.ts';
import { TextField } from '@/ui/form';

export function FirstNameField<Form extends { firstName: string }>({
  control,
}: {
  control: Control<Form>;
}) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name={'firstName' as Path<Form>}
      label={t('profile.fields.firstName')}
      limit={ABOUT.firstName.most}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
