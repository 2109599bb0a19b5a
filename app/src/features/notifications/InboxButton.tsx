import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { INBOX_PATH } from '#core/notifications/path.ts';
import { useRead } from '@/data/read';
import { IconButton } from '@/ui/IconButton';
import { useWide } from '@/ui/theme';

export function useInboxLink() {
  const { t } = useTranslation();
  const count = useRead('GET /notifications').data?.unread ?? 0;
  const tab = t('notifications.title');
  const label = count > 0 ? t('common.tabs.waiting', { tab, count }) : tab;
  return { href: INBOX_PATH, icon: Bell, label, badge: count };
}

/** A wide window has this link in its side rail. */
export function InboxButton() {
  const link = useInboxLink();
  return !useWide() && <IconButton {...link} />;
}
