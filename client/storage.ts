import type { KeyValueStore } from '#core/clients.ts';

export function memoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: (key) => Promise.resolve(void values.delete(key)),
  };
}

/** A value that was cut short when the device lost power counts as missing. */
export async function readJson<Value>(storage: KeyValueStore, key: string): Promise<Value | null> {
  const text = await storage.getItem(key);
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch {
    return null;
  }
}
