import { useMemo } from 'react';
import { useKept } from '@/data/kept';
import { useWatched } from '@/data/online';
import { services } from '@/data/services';

/** What the member has typed in a thread and not sent. */
export const useTyped = (threadId: string) => useKept(`chat.${threadId}`, '');

/** What the member has sent in a thread and the server has not confirmed. */
export function useUnsent(threadId: string) {
  const all = useWatched(services.data.outbox);
  return useMemo(() => all.filter((message) => message.threadId === threadId), [all, threadId]);
}
