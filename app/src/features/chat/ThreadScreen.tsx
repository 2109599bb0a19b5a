import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import type { Thread } from '#core/chat/contract.ts';
import { Banner } from '@/ui/Banner';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { Composer } from './Composer';
import { Messages } from './Messages';
import { ThreadHeading } from './ThreadHeading';
import { useThread } from './use-thread';
import { titleOf } from './words';

function Footer({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  if (!thread.closedReason) return <Composer thread={thread} />;
  return <Banner icon={Lock} tone="neutral" text={t(`chat.closed.${thread.closedReason}`)} />;
}

export function ThreadScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useThread(id);
  const thread = read.data;
  return (
    <Screen
      layout="fixed"
      back="/chats"
      title={thread ? titleOf(t, thread) : t('common.tabs.chats')}
      heading={thread && <ThreadHeading thread={thread} />}
      footer={thread && <Footer thread={thread} />}
    >
      <Loaded read={read}>{(loaded) => <Messages key={loaded.id} thread={loaded} />}</Loaded>
    </Screen>
  );
}
