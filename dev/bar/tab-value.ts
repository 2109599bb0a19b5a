/** Listeners that can be waited for. */
export function signal() {
  const listeners = new Set<() => unknown>();
  return {
    subscribe: (listener: () => unknown) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    fire: () => Promise.allSettled([...listeners].map((listener) => listener())),
  };
}

/** A value that belongs to this tab and outlives a reload. */
export function tabValue<Value>(name: string, initial: Value) {
  const key = `demo.${name}`;
  const stored = sessionStorage.getItem(key);
  const changed = signal();
  let value = stored === null ? initial : (JSON.parse(stored) as Value);
  return {
    get: () => value,
    subscribe: changed.subscribe,
    set: async (next: Value) => {
      value = next;
      sessionStorage.setItem(key, JSON.stringify(next));
      await changed.fire();
    },
  };
}
