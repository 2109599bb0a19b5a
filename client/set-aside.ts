import type { KeyValueStore, Session } from '#core/clients.ts';
import { readJson } from '#core/stored-json.ts';

const KEY = 'set-aside';

interface SetAside extends Session {
  values: Record<string, string | null>;
}

/**
 * The end of a sign-in erases what the member has written and not sent. When that end was not their
 * choice, a copy waits here, where no screen reads it, for the next sign-in.
 */
export function createSetAside(storage: KeyValueStore, keys: string[]) {
  const discard = () => storage.removeItem(KEY);
  return {
    discard,

    async keepFor({ memberId }: Session) {
      const values: SetAside['values'] = {};
      for (const key of keys) values[key] = await storage.getItem(key);
      await storage.setItem(KEY, JSON.stringify({ memberId, values }));
    },

    /** Anyone else's sign-in erases it. */
    async returnTo({ memberId }: Session) {
      const waiting = await readJson<SetAside>(storage, KEY);
      const theirs = waiting?.memberId === memberId ? waiting.values : {};
      for (const [key, value] of Object.entries(theirs)) {
        if (value) await storage.setItem(key, value);
      }
      await discard();
    },
  };
}
