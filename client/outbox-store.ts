import type { KeyValueStore, UnsentMessage } from '#core/clients.ts';
import { inTurn } from '#core/in-turn.ts';
import { readJson } from '#core/stored-json.ts';
import { watched } from './watched.ts';

export const OUTBOX_KEY = 'outbox';

/** The unsent messages, in memory and on the device. */
export function createOutboxStore(storage: KeyValueStore) {
  const unsent = watched<readonly UnsentMessage[]>([]);
  const queue = inTurn();
  const read = async () => (await readJson<UnsentMessage[]>(storage, OUTBOX_KEY)) ?? [];
  let saved = unsent.get();

  async function load() {
    saved = await read();
    unsent.set(saved);
  }

  // Browser tabs share their storage, so whatever another tab has queued is kept.
  async function write() {
    const ours = unsent.get();
    if (ours === saved) return;
    const known = new Set([...saved, ...ours].map(({ id }) => id));
    const theirs = (await read()).filter(({ id }) => !known.has(id));
    await storage.setItem(OUTBOX_KEY, JSON.stringify([...theirs, ...ours]));
    saved = ours;
  }

  return {
    ...unsent,
    load: () => queue(load).catch(() => undefined),
    /** On a full device the messages are still sent, from memory. */
    save: () => queue(write).catch(() => undefined),
    clear() {
      unsent.set([]);
      return queue(() => storage.removeItem(OUTBOX_KEY));
    },
  };
}
