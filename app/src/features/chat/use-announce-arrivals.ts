import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message, ThreadDetail } from '#core/chat/contract.ts';
import { toInstant } from '#core/time.ts';
import { services } from '@/data/services';
import { announce } from '@/platform/announce';
import { senderName, textOf } from './words';

/** Reads out each message that arrives. The list cannot: its rows also come and go as it scrolls. */
export function useAnnounceArrivals(thread: ThreadDetail, entries: Message[], myId: string) {
  const { t } = useTranslation();
  const inSight = useIsFocused();
  const heardUpTo = useRef(toInstant(services.data.now()));

  const hear = useEffectEvent((message: Message) => {
    heardUpTo.current = message.sentAt;
    // Under another screen, the notification's banner says it.
    if (!inSight) return;
    announce(t('chat.said', { name: senderName(t, thread, message), text: textOf(t, message) }));
  });

  useEffect(() => {
    const heard = entries.findLastIndex(
      ({ senderId, sentAt }) => senderId !== myId && sentAt <= heardUpTo.current,
    );
    for (const message of entries.slice(heard + 1)) if (message.senderId !== myId) hear(message);
  }, [entries, myId]);
}
