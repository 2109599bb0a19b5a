import { useState } from 'react';
import { ScrollView } from 'react-native';
import type { ThreadDetail } from '#core/chat/contract.ts';
import { useMe } from '@/data/me';
import { Unloaded } from '@/ui/Unloaded';
import type { Entry } from './entries';
import { MessageList } from './MessageList';
import { MessageOptions } from './MessageOptions';
import { ThreadStart } from './ThreadStart';
import { useAnnounceArrivals } from './use-announce-arrivals';
import { useEntries } from './use-entries';
import { useMarkRead } from './use-mark-read';

export function Messages({ thread }: { thread: ThreadDetail }) {
  const { id: myId } = useMe();
  const { entries, loaded, hasEarlier, error, conversation } = useEntries(thread, myId);
  const [chosen, setChosen] = useState<Entry>();
  const latestReceived = entries.findLast(({ senderId }) => senderId !== myId);
  useMarkRead(thread, latestReceived?.sentAt);
  useAnnounceArrivals(thread, entries, myId);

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
            <ThreadStart thread={thread} />
          ) : (
            <Unloaded error={error ?? null} retry={conversation.reload} />
          )}
        </ScrollView>
      )}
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
