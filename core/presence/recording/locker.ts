import type { KeyValueStore } from '../../clients.ts';
import { readJson } from '../../stored-json.ts';
import type { Zone } from './zones.ts';

export interface Cipher {
  seal(text: string, key: string): Promise<string>;
  /** Rejects what another key has sealed. */
  open(sealed: string, key: string): Promise<string>;
}

const KEY = 'locked-zones';
/** On a public computer, the zones of those who left longest ago make room. */
const MOST_MEMBERS = 20;

/**
 * Holds the private zones of members who have signed out. Only the member's own key, which comes
 * with their account, says whose they are or where.
 */
export function createLocker(storage: KeyValueStore, cipher: Cipher) {
  const read = async () => (await readJson<string[]>(storage, KEY)) ?? [];
  const write = (boxes: string[]) => storage.setItem(KEY, JSON.stringify(boxes));

  async function find(key: string) {
    for (const box of await read()) {
      const text = await cipher.open(box, key).catch(() => null);
      if (text) return { box, zones: JSON.parse(text) as Zone[] };
    }
  }

  return {
    open: async (key: string) => (await find(key))?.zones ?? [],

    /** These replace what the member locked before. */
    async lock(zones: Zone[], key: string) {
      const earlier = await find(key);
      if (!earlier && zones.length === 0) return;
      const others = (await read()).filter((box) => box !== earlier?.box);
      await write([...others, await cipher.seal(JSON.stringify(zones), key)].slice(-MOST_MEMBERS));
    },
  };
}
