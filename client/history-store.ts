import type { Message } from '#core/chat/contract.ts';
import type { KeyValueStore } from '#core/clients.ts';
import { inTurn } from '#core/in-turn.ts';
import { readJson } from '#core/stored-json.ts';

const THREADS_KEPT = 30;
const MESSAGES_KEPT = 50;

const INDEX = 'threads';
const keyOf = (threadId: string) => `thread.${threadId}`;

interface History {
  messages: readonly Message[];
  hasEarlier: boolean;
}

export type HistoryStore = ReturnType<typeof createHistoryStore>;

/** Keeps the end of each recently opened thread on the device, for reading offline. */
export function createHistoryStore(storage: KeyValueStore) {
  const queue = inTurn();
  const readIndex = async () => (await readJson<string[]>(storage, INDEX)) ?? [];
  const forget = (ids: string[]) => Promise.all(ids.map((id) => storage.removeItem(keyOf(id))));

  async function write(threadId: string, { messages, hasEarlier }: History) {
    const index = await readIndex();
    if (index[0] !== threadId) {
      const recent = [threadId, ...index.filter((id) => id !== threadId)];
      await forget(recent.splice(THREADS_KEPT));
      await storage.setItem(INDEX, JSON.stringify(recent));
    }
    const kept: History = {
      messages: messages.slice(-MESSAGES_KEPT),
      hasEarlier: hasEarlier || messages.length > MESSAGES_KEPT,
    };
    await storage.setItem(keyOf(threadId), JSON.stringify(kept));
  }

  // The server has every message, so a copy that cannot be read or written loses nothing.
  return {
    read: (threadId: string) =>
      queue(() => readJson<History>(storage, keyOf(threadId))).catch(() => null),
    save: (threadId: string, history: History) =>
      void queue(() => write(threadId, history)).catch(() => undefined),
    clear: () =>
      queue(async () => {
        await forget(await readIndex());
        await storage.removeItem(INDEX);
      }),
  };
}
