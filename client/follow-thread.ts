import { freeze } from 'immer';
import type { Message } from '#core/chat/contract.ts';
import type { ChannelEvent } from '#core/chat/socket.ts';
import type { ConversationState, Transport } from '#core/clients.ts';
import { inTurn } from '#core/in-turn.ts';
import { SECOND } from '#core/time.ts';
import { toApiError } from './failures.ts';
import type { HistoryStore } from './history-store.ts';
import { backoffMs } from './socket.ts';
import { watched } from './watched.ts';

export interface ConversationParts extends Transport {
  history: HistoryStore;
  onSeen: (messages: readonly Message[]) => void;
}

export const NOT_LOADED: ConversationState = {
  messages: undefined,
  hasEarlier: false,
  error: undefined,
};

/** The server writes every `sentAt` in one format, so they sort as text. */
function merge(held: readonly Message[], incoming: readonly Message[]) {
  const all = [...held];
  for (const message of incoming) {
    // An earlier page is placed from the start, and news from the end: neither reads the whole thread.
    const at =
      all[0] && message.sentAt < all[0].sentAt
        ? 0
        : all.findLastIndex(({ sentAt }) => sentAt <= message.sentAt) + 1;
    if (all[at - 1]?.id !== message.id) all.splice(at, 0, message);
  }
  return all;
}

/** Holds a thread's messages with no gap: the device's copy, then the server's, then the socket's. */
export function followThread(
  threadId: string,
  parts: ConversationParts,
  show: (state: ConversationState) => void,
) {
  const state = watched(NOT_LOADED);
  const queue = inTurn();
  /** Nothing is missing up to this `sentAt`. Later messages may be held with a gap before them. */
  let completeTo: string | undefined;
  /** Subscriptions whose catch-up is still to do. With none, the socket leaves no gap. */
  let behind = 0;
  let failures = 0;
  let nextTry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  const page = (query: { after?: string; before?: string; order?: 'desc' }) =>
    parts.call('GET /threads/:id/messages', { params: { id: threadId }, query });

  function add(incoming: readonly Message[], held = state.get().messages, hasEarlier?: boolean) {
    state.update((draft) => {
      // Already frozen, so that immer does not look into every message again.
      draft.messages = freeze(merge(held ?? [], incoming));
      draft.hasEarlier = hasEarlier ?? draft.hasEarlier;
      draft.error = undefined;
    });
    parts.onSeen(incoming);
  }

  /** Replaces the stored copy, which may hold messages of someone blocked since. */
  async function loadLatest() {
    const before = new Set(state.get().messages);
    const { items, next } = await page({ order: 'desc' });
    const arrived = state.get().messages?.filter((message) => !before.has(message));
    add(items, arrived ?? [], next !== null);
    completeTo = items[0]?.sentAt ?? new Date(0).toISOString();
  }

  async function loadMissed() {
    if (!completeTo) return loadLatest();
    for (let more = true; more && !stopped;) {
      const { items, next } = await page({ after: completeTo });
      add(items);
      completeTo = items.at(-1)?.sentAt ?? completeTo;
      more = next !== null;
    }
  }

  function fail(cause: unknown) {
    const error = toApiError(cause);
    const gone = error.status === 404 && { messages: [], hasEarlier: false };
    state.set({ ...state.get(), ...gone, error });
    if (gone) completeTo = undefined;
    return error;
  }

  const catchUp = () =>
    queue(async () => {
      clearTimeout(nextTry);
      if (stopped) return;
      const covered = behind;
      try {
        await loadMissed();
        behind -= covered;
        failures = 0;
      } catch (cause) {
        if (fail(cause).status === 404 || stopped) return;
        nextTry = setTimeout(() => void catchUp(), backoffMs(failures++, 15 * SECOND));
      }
    });

  function hear(event: ChannelEvent) {
    if (event.type === 'message') {
      add([event.data]);
      if (behind === 0 && completeTo) completeTo = event.data.sentAt;
    } else {
      behind += 1;
      void catchUp();
    }
  }

  const stopShowing = state.subscribe(() => {
    const { messages, hasEarlier } = state.get();
    if (messages) parts.history.save(threadId, { messages, hasEarlier });
    show(state.get());
  });
  void queue(async () => {
    const stored = await parts.history.read(threadId);
    if (stored) add(stored.messages, undefined, stored.hasEarlier);
  });
  void catchUp();
  const unsubscribe = parts.subscribe(`thread:${threadId}`, hear);

  return {
    add,
    reload() {
      void queue(() => Promise.resolve((completeTo = undefined)));
      return catchUp();
    },
    loadEarlier() {
      const before = state.get().messages?.[0]?.sentAt;
      return queue(async () => {
        if (!state.get().hasEarlier || state.get().messages?.[0]?.sentAt !== before) return;
        const { items, next } = await page({ before, order: 'desc' });
        add(items, undefined, next !== null);
      }).catch((cause: unknown) => void fail(cause));
    },
    stop() {
      stopped = true;
      clearTimeout(nextTry);
      stopShowing();
      unsubscribe();
    },
  };
}
