import type { Message } from '#core/chat/contract.ts';
import type { Conversation, Unsubscribe } from '#core/clients.ts';
import { followThread, NOT_LOADED, type ConversationParts } from './follow-thread.ts';
import { watched } from './watched.ts';

/** Follows a thread from its first watcher until its last has gone. */
export function createConversation(threadId: string, parts: ConversationParts) {
  const shown = watched(NOT_LOADED);
  let following: ReturnType<typeof followThread> | undefined;
  let watchers = 0;

  function stop() {
    following?.stop();
    following = undefined;
    shown.set(NOT_LOADED);
  }

  const conversation: Conversation = {
    get: shown.get,
    subscribe(listener): Unsubscribe {
      const unsubscribe = shown.subscribe(listener);
      watchers += 1;
      following ??= followThread(threadId, parts, shown.set);
      return () => {
        unsubscribe();
        if (--watchers === 0) stop();
      };
    },
    loadEarlier: async () => following?.loadEarlier(),
    reload: async () => following?.reload(),
  };
  return { conversation, stop, add: (message: Message) => following?.add([message]) };
}
