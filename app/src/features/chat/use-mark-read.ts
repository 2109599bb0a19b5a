import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { ThreadDetail } from '#core/chat/contract.ts';
import { refreshAfter } from '@/data/changes';
import { useOnline } from '@/data/online';
import { services } from '@/data/services';
import { useActive } from '@/platform/active';

/** Marks messages read while the member can see them: not under another screen or in a hidden tab. */
export function useMarkRead({ id, readUpTo }: ThreadDetail, upTo: string | undefined) {
  const seen = [useIsFocused(), useActive(), useOnline()].every(Boolean);
  const unread = upTo && upTo > (readUpTo ?? '') ? upTo : undefined;
  useEffect(() => {
    if (!seen || !unread) return;
    void services.data
      .call('PUT /threads/:id/read', { params: { id }, body: { upTo: unread } })
      .then(
        () => refreshAfter('thread'),
        // It is tried again with the next message, visit or connection.
        () => undefined,
      );
  }, [id, seen, unread]);
}
