import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/data/pages';
import { PushPrompt } from '@/features/notifications/PushPrompt';
import { Empty } from '@/ui/Empty';
import { List } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { ThreadRow } from './ThreadRow';

export function ChatsScreen() {
  const { t } = useTranslation();
  const threads = usePages('GET /threads');
  return (
    <Screen title={t('common.tabs.chats')} layout="fixed">
      <List
        pages={threads}
        header={<PushPrompt />}
        keyOf={({ id }) => id}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={
          <Empty
            icon={MessagesSquare}
            title={t('chat.empty.title')}
            text={t('chat.empty.text')}
            action={{ label: t('chat.empty.action'), href: '/moments' }}
          />
        }
      />
    </Screen>
  );
}
