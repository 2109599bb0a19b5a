import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/IconButton';
import { useWaitingRequests } from './use-requests';

export function RequestsButton() {
  const { t } = useTranslation();
  const count = useWaitingRequests().length;
  const label = count > 0 ? t('requests.waiting', { count }) : t('requests.title');
  return <IconButton icon={Hand} label={label} badge={count} href="/requests" />;
}
