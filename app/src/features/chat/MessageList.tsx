import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ThreadDetail } from '#core/chat/contract.ts';
import { LongList, type LongListHandle } from '@/platform/LongList';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import type { Entry } from './entries';
import { MessageRow } from './MessageRow';
import { ThreadStart } from './ThreadStart';
import { useFirstUnread } from './use-first-unread';

interface Props {
  thread: ThreadDetail;
  entries: Entry[];
  myId: string;
  /** Absent at the start of the thread. */
  loadEarlier?: () => Promise<void>;
  onOptions: (entry: Entry) => void;
}

export function MessageList({ thread, entries, myId, loadEarlier, onOptions }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<LongListHandle>(null);
  const [farFromEnd, setFarFromEnd] = useState(false);
  const firstUnread = useFirstUnread(thread, entries, myId);
  const latestSent = entries.findLast((entry) => entry.senderId === myId && !entry.localState);

  const last = entries.at(-1);
  const justWritten = last?.localState && last.id;
  useEffect(() => {
    if (justWritten) list.current?.rewind();
  }, [justWritten]);

  return (
    <View style={styles.frame}>
      <LongList
        ref={list}
        role="region"
        aria-label={t('chat.messages')}
        fromEnd
        items={entries}
        keyOf={({ id }) => id}
        renderItem={(item, index) => (
          <MessageRow
            thread={thread}
            entry={item}
            previous={entries[index - 1]}
            next={entries[index + 1]}
            own={item.senderId === myId}
            firstUnread={item === firstUnread}
            latestSent={item === latestSent}
            onOptions={onOptions}
          />
        )}
        header={
          loadEarlier ? (
            <Button small kind="quiet" label={t('chat.earlier')} onPress={loadEarlier} />
          ) : (
            <ThreadStart thread={thread} />
          )
        }
        footer={<View style={styles.end} />}
        onWantMore={() => void loadEarlier?.()}
        onAway={setFarFromEnd}
        keyboardDismissMode="interactive"
      />
      {farFromEnd && (
        <View style={styles.toEnd}>
          <IconButton
            icon={ArrowDown}
            kind="floating"
            label={t('chat.latest')}
            onPress={() => list.current?.rewind()}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, borderTopWidth: 1, borderTopColor: colors.line },
  end: { height: space.sm },
  toEnd: { position: 'absolute', right: space.lg, bottom: space.md },
}));
