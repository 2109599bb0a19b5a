import Bell from 'lucide-react-native/icons/bell';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { INBOX_PATH } from '#core/notifications/path.ts';
import { useRead } from '@/data/read';
import { IconButton } from '@/ui/IconButton';

export function InboxButton({ kind }: Pick<ComponentProps<typeof IconButton>, 'kind'>) {
  const { t } = useTranslation();
  const count = useRead('GET /notifications').data?.unread ?? 0;
  const tab = t('notifications.title');
  const label = count > 0 ? t('common.tabs.waiting', { tab, count }) : tab;
  return <IconButton icon={Bell} kind={kind} label={label} badge={count} href={INBOX_PATH} />;
}
