import { useFocusEffect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from '#core/notifications/contract.ts';
import { INBOX_PATH, notificationPath } from '#core/notifications/path.ts';
import { useNow } from '@/data/now';
import { usePages } from '@/data/pages';
import { capitalize, when } from '@/i18n/times';
import { Empty } from '@/ui/Empty';
import { IconButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { markRead } from './mark-read';
import { NotificationRow } from './NotificationRow';
import { PushPrompt } from './PushPrompt';

export function InboxScreen() {
  const { t } = useTranslation();
  const pages = usePages('GET /notifications');
  const { items } = pages;
  const [newIds, setNewIds] = useState<string[]>([]);

  // Opening the inbox clears its badge, but what was new stays marked for this visit.
  useFocusEffect(
    useCallback(() => {
      const unread = items.filter(({ read }) => !read).map(({ id }) => id);
      if (unread.length === 0) return;
      setNewIds((ids) => [...ids, ...unread]);
      markRead();
    }, [items]),
  );

  return (
    <Screen
      title={t('notifications.title')}
      back="/"
      layout="fixed"
      actions={
        <IconButton
          icon={Settings}
          label={t('notifications.settings')}
          href="/settings/notifications"
        />
      }
    >
      <List
        pages={pages}
        header={<PushPrompt />}
        keyOf={({ id }) => id}
        renderItem={(item) => (
          <InboxRow item={item} isNew={!item.read || newIds.includes(item.id)} />
        )}
        empty={
          <Empty
            icon={Bell}
            title={t('notifications.empty.title')}
            text={t('notifications.empty.text')}
            action={{ label: t('notifications.empty.action'), href: '/moments' }}
          />
        }
      />
    </Screen>
  );
}

function InboxRow({ item, isNew }: { item: Notification; isNew: boolean }) {
  const { t } = useTranslation();
  const { data, createdAt } = item;
  const at = Date.parse(createdAt);
  const time = when(at, Math.max(useNow(), at + 1));
  const path = notificationPath(data);
  return (
    <NotificationRow
      notification={item}
      subtitleLines={data.kind === 'message' ? 2 : undefined}
      href={path === INBOX_PATH ? undefined : path}
      trailing={false}
    >
      <Text variant="caption" color={isNew ? 'teal' : 'muted'}>
        {isNew ? t('notifications.newAt', { time }) : capitalize(time)}
      </Text>
    </NotificationRow>
  );
}
