import { produce, type Draft } from 'immer';
import type { Watched } from '#core/clients.ts';

export function emitter<Details extends unknown[] = []>() {
  const listeners = new Set<(...details: Details) => void>();
  return {
    count: () => listeners.size,
    subscribe: (listener: (...details: Details) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...details: Details) => {
      for (const listener of [...listeners]) listener(...details);
    },
  };
}

interface Store<Value> extends Watched<Value> {
  set: (value: Value) => void;
  update: (recipe: (draft: Draft<Value>) => void) => void;
}

export function watched<Value>(initial: Value): Store<Value> {
  const changes = emitter();
  let value = initial;
  const set = (next: Value) => {
    if (next === value) return;
    value = next;
    changes.emit();
  };
  return {
    get: () => value,
    subscribe: changes.subscribe,
    set,
    update: (recipe) => set(produce(value, (draft) => void recipe(draft))),
  };
}
