import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/data/pages';
import { PushPrompt } from '@/features/notifications/PushPrompt';
import { Empty } from '@/ui/Empty';
import { List } from '@/ui/List';
import { ThreadRow } from './ThreadRow';

/** `openId` is the thread beside the list, whose place another then takes. */
export function ThreadList({ openId }: { openId?: string }) {
  const { t } = useTranslation();
  return (
    <List
      pages={usePages('GET /threads')}
      header={<PushPrompt />}
      keyOf={({ id }) => id}
      renderItem={(thread) => <ThreadRow thread={thread} openId={openId} />}
      empty={
        <Empty
          icon={MessagesSquare}
          title={t('chat.empty.title')}
          text={t('chat.empty.text')}
          action={{ label: t('chat.empty.action'), href: '/moments' }}
        />
      }
    />
  );
}
