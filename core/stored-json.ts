import type { KeyValueStore } from './clients.ts';

/** A value that was cut short when the device lost power counts as missing. */
export function parseStored<Value>(text: string | null): Value | null {
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export const readJson = async <Value>(storage: KeyValueStore, key: string) =>
  parseStored<Value>(await storage.getItem(key));
