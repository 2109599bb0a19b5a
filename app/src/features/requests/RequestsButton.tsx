import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/data/pages';
import { IconButton } from '@/ui/IconButton';

export function RequestsButton() {
  const { t } = useTranslation();
  const count = usePages('GET /requests').items.length;
  const label = count > 0 ? t('requests.waiting', { count }) : t('requests.title');
  return <IconButton icon={Hand} label={label} badge={count} href="/requests" />;
}
