import { useEffect, useMemo, useRef } from 'react';
import type { ThreadDetail } from '#core/chat/contract.ts';
import { toInstant } from '#core/time.ts';
import { toServerTime } from '@/data/now';
import { useWatched } from '@/data/online';
import { services } from '@/data/services';
import type { Entry } from './entries';
import { useUnsent } from './unsent';

/** A thread's messages, followed by the member's unsent ones. */
export function useEntries({ id, others }: ThreadDetail, myId: string) {
  const conversation = services.data.conversation(id);
  const { messages, hasEarlier, error } = useWatched(conversation);
  const unsent = useUnsent(id);

  // Someone who has gone may have been blocked, and then their messages go too.
  const known = useRef(others.length);
  useEffect(() => {
    if (others.length < known.current) void conversation.reload();
    known.current = others.length;
  }, [conversation, others.length]);

  const entries = useMemo<Entry[]>(
    () => [
      ...(messages ?? []),
      ...unsent.map((own) => ({
        ...own,
        senderId: myId,
        sentAt: toInstant(toServerTime(own.queuedAt)),
      })),
    ],
    [messages, unsent, myId],
  );
  return { entries, loaded: !!messages, hasEarlier, error, conversation };
}
