import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { SPOKEN_LANGUAGES, type SpokenLanguage } from '#core/languages.ts';
import { ChoiceChip, type ChoiceChipProps } from './ChoiceChip';

export function LanguageChip(props: Pick<ChoiceChipProps<SpokenLanguage>, 'value' | 'onChange'>) {
  const { t } = useTranslation();
  return (
    <ChoiceChip
      {...props}
      icon={Languages}
      label={t('moments.filters.language')}
      any={t('moments.filters.anyLanguage')}
      options={SPOKEN_LANGUAGES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
    />
  );
}
