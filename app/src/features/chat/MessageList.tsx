import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type NativeScrollEvent } from 'react-native';
import type { ThreadDetail } from '#core/chat/contract.ts';
import { ListCell } from '@/platform/ListCell';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import type { Entry } from './entries';
import { MessageRow } from './MessageRow';

interface Props {
  thread: ThreadDetail;
  entries: Entry[];
  myId: string;
  /** Absent at the start of the thread. */
  loadEarlier?: () => Promise<void>;
  onOptions: (entry: Entry) => void;
}

const FROM_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const isFarFromEnd = ({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y > 2 * layoutMeasurement.height;

export function MessageList({ thread, entries, myId, loadEarlier, onOptions }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<FlashListRef<Entry>>(null);
  const [farFromEnd, setFarFromEnd] = useState(false);
  const latestSent = entries.findLast((entry) => entry.senderId === myId && !entry.localState);

  const last = entries.at(-1);
  const justWritten = last?.localState && last.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        role="region"
        aria-label={t('chat.messages')}
        data={entries}
        CellRendererComponent={ListCell}
        keyExtractor={({ id }) => id}
        // Each earlier page makes the list draw its rows twice, which a browser does in one task.
        drawDistance={Platform.select({ web: 100 })}
        maxItemsInRecyclePool={2}
        renderItem={({ item, index }) => (
          <MessageRow
            thread={thread}
            entry={item}
            previous={entries[index - 1]}
            next={entries[index + 1]}
            own={item.senderId === myId}
            latestSent={item === latestSent}
            onOptions={onOptions}
          />
        )}
        ListHeaderComponent={
          loadEarlier && (
            <Button small kind="quiet" label={t('chat.earlier')} onPress={loadEarlier} />
          )
        }
        onStartReached={() => void loadEarlier?.()}
        onStartReachedThreshold={2}
        onScroll={({ nativeEvent }) => setFarFromEnd(isFarFromEnd(nativeEvent))}
        maintainVisibleContentPosition={FROM_THE_END}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      {farFromEnd && (
        <View style={styles.toEnd}>
          <IconButton
            icon={ArrowDown}
            kind="floating"
            label={t('chat.latest')}
            onPress={() => list.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, borderTopWidth: 1, borderTopColor: colors.line },
  content: { paddingBottom: space.sm },
  toEnd: { position: 'absolute', right: space.lg, bottom: space.md },
}));
