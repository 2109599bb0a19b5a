import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { ThreadDetail } from '#core/chat/contract.ts';
import type { Watched } from '#core/clients.ts';
import { refreshAfter } from '@/data/changes';
import { useOnline, useWatched } from '@/data/online';
import { services } from '@/data/services';

const appInSight: Watched<boolean> = {
  get: () => focusManager.isFocused(),
  subscribe: (listener) => focusManager.subscribe(listener),
};

/** Marks messages read while the member can see them: not under another screen or in a hidden tab. */
export function useMarkRead({ id, readUpTo }: ThreadDetail, upTo: string | undefined) {
  const seen = [useIsFocused(), useWatched(appInSight), useOnline()].every(Boolean);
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
