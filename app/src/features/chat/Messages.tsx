import Hand from 'lucide-react-native/icons/hand';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { ThreadDetail } from '#core/chat/contract.ts';
import { useMe } from '@/data/me';
import { Empty } from '@/ui/Empty';
import { Unloaded } from '@/ui/Unloaded';
import { Announcer } from './Announcer';
import type { Entry } from './entries';
import { MessageList } from './MessageList';
import { MessageOptions } from './MessageOptions';
import { useEntries } from './use-entries';
import { useMarkRead } from './use-mark-read';
import { titleOf } from './words';

function NoMessages({ thread }: { thread: ThreadDetail }) {
  const { t } = useTranslation();
  if (thread.closed) {
    return <Empty icon={MessagesSquare} tone="neutral" title={t('chat.row.noMessages')} />;
  }
  return (
    <Empty
      icon={Hand}
      tone={thread.moment ? 'marigold' : 'teal'}
      title={t('chat.start.title')}
      text={t(`chat.start.${thread.kind}`, { name: titleOf(t, thread) })}
    />
  );
}

export function Messages({ thread }: { thread: ThreadDetail }) {
  const { id: myId } = useMe();
  const { entries, loaded, hasEarlier, error, conversation } = useEntries(thread, myId);
  const [chosen, setChosen] = useState<Entry>();
  const latestReceived = entries.findLast(({ senderId }) => senderId !== myId);
  useMarkRead(thread, latestReceived?.sentAt);

  return (
    <>
      {entries.length > 0 ? (
        <MessageList
          thread={thread}
          entries={entries}
          myId={myId}
          loadEarlier={hasEarlier ? conversation.loadEarlier : undefined}
          onOptions={setChosen}
        />
      ) : (
        <ScrollView tabIndex={0}>
          {loaded ? (
            <NoMessages thread={thread} />
          ) : (
            <Unloaded error={error ?? null} retry={conversation.reload} />
          )}
        </ScrollView>
      )}
      <Announcer thread={thread} latest={latestReceived} />
      {chosen && (
        <MessageOptions
          thread={thread}
          entry={chosen}
          own={chosen.senderId === myId}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
