import type { AuthClient, KeyValueStore, Transport } from '#core/clients.ts';
import { createConversation } from './conversation.ts';
import { createHistoryStore } from './history-store.ts';
import type { ClientOptions } from './options.ts';
import { createOutbox } from './outbox.ts';

interface ChatParts extends Transport, Pick<ClientOptions, 'randomBytes'> {
  auth: Pick<AuthClient, 'onChange'>;
  storage: KeyValueStore;
}

/** `crypto.randomUUID` is missing from pages served without HTTPS, such as a demo on a LAN. */
function toUuid(bytes: Uint8Array) {
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}

const webRandomBytes = (count: number) => crypto.getRandomValues(new Uint8Array(count));

/** The outbox and the conversations of whoever is signed in, over any backend. */
export function createChat(parts: ChatParts) {
  const { call, subscribe, auth, storage, randomBytes = webRandomBytes } = parts;
  const threads = new Map<string, ReturnType<typeof createConversation>>();
  const history = createHistoryStore(storage);
  const sender = createOutbox({
    call,
    storage,
    newId: () => toUuid(randomBytes(16)),
    onSent: (message) => threads.get(message.threadId)?.add(message),
  });

  function stopFollowing() {
    for (const thread of threads.values()) thread.stop();
    threads.clear();
  }

  auth.onChange((session) => {
    if (session) return sender.reopen();
    stopFollowing();
    void Promise.allSettled([sender.clear(), history.clear()]);
  });

  return {
    outbox: sender.outbox,
    flush: sender.flush,
    conversation: (threadId: string) => {
      const thread =
        threads.get(threadId) ??
        createConversation(threadId, { call, subscribe, history, onSeen: sender.confirm });
      threads.set(threadId, thread);
      return thread.conversation;
    },
    close() {
      stopFollowing();
      sender.close();
    },
  };
}
