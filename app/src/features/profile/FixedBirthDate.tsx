import { useTranslation } from 'react-i18next';
import { useMe } from '@/data/me';
import { fullDate } from '@/i18n/times';
import { Field } from '@/ui/fields/Field';
import { Text } from '@/ui/Text';

export function FixedBirthDate() {
  const { t } = useTranslation();
  const { birthDate } = useMe();
  if (!birthDate) return null;
  return (
    <Field label={t('profile.fields.birthDate')} hint={t('profile.errors.birth_date_fixed')}>
      <Text>{fullDate(birthDate)}</Text>
    </Field>
  );
}
