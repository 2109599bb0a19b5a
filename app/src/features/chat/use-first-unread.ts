import { useMemo, useState } from 'react';
import type { ThreadDetail } from '#core/chat/contract.ts';
import { toInstant } from '#core/time.ts';
import { services } from '@/data/services';
import type { Entry } from './entries';

/** The first of the messages that were waiting when the thread was opened, until the member answers. */
export function useFirstUnread({ readUpTo }: ThreadDetail, entries: Entry[], myId: string) {
  const [opened] = useState(() => ({
    at: toInstant(services.data.now()),
    readUpTo: readUpTo ?? '',
  }));
  return useMemo(() => {
    const isKnown = ({ senderId, sentAt }: Entry) => senderId === myId || sentAt <= opened.readUpTo;
    const lastKnown = entries.findLastIndex(isKnown);
    const next = entries[lastKnown + 1];
    return lastKnown >= 0 && next && next.sentAt <= opened.at ? next : undefined;
  }, [entries, myId, opened]);
}
