import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Thread } from '#core/chat/contract.ts';
import { ChatSafety } from '@/features/moderation/ChatSafety';
import { Banner } from '@/ui/Banner';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useWide } from '@/ui/theme';
import { Composer } from './Composer';
import { Messages } from './Messages';
import { Panes } from './Panes';
import { ThreadHeading } from './ThreadHeading';
import { ThreadList } from './ThreadList';
import { useThread } from './use-thread';
import { titleOf } from './words';

function Footer({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  if (!thread.closedReason) return <Composer thread={thread} />;
  return <Banner icon={Lock} tone="neutral" text={t(`chat.closed.${thread.closedReason}`)} />;
}

function OpenThread({ id }: { id: string }) {
  const { t } = useTranslation();
  const read = useThread(id);
  const thread = read.data;
  return (
    <Screen
      layout="fixed"
      back="/chats"
      title={thread ? t('chat.title', { name: titleOf(t, thread) }) : t('common.tabs.chats')}
      heading={thread && <ThreadHeading thread={thread} />}
      actions={thread && <ChatSafety thread={thread} />}
      footer={thread && <Footer thread={thread} />}
    >
      <Loaded read={read}>{(loaded) => <Messages thread={loaded} />}</Loaded>
    </Screen>
  );
}

function OtherThreads({ openId }: { openId: string }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const title = t('common.tabs.chats');
  return (
    <Stack grow gap="none" role="navigation" aria-label={title} style={{ paddingTop: top }}>
      <ScreenHeader title={title} heading={<Text variant="display">{title}</Text>} />
      <ThreadList openId={openId} />
    </Stack>
  );
}

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const wide = useWide();
  return (
    <Panes list={wide && <OtherThreads openId={id} />} thread={<OpenThread key={id} id={id} />} />
  );
}
