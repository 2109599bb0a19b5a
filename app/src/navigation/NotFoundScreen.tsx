import { useTranslation } from 'react-i18next';
import { Screen } from '@/ui/Screen';
import { Gone } from '@/ui/Unloaded';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound')} back="/">
      <Gone />
    </Screen>
  );
}
