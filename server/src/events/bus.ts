import type { Hint } from '#core/hints.ts';

/** Events hold keys and ids alone, so they can cross nodes and carry nothing private. */
export type ServerEvent =
  | { type: 'hint'; to: number[]; hint: Hint }
  | { type: 'message'; threadKey: number }
  /** What these members may see has shrunk: check their sign-ins and subscriptions again. */
  | { type: 'access'; members: number[] }
  /** Events from other nodes may have been lost: whoever relies on them must catch up. */
  | { type: 'gap' }
  | { type: 'outbox' | 'push' | 'mail' };

export interface EventBus {
  publish(event: ServerEvent): void;
  listen(listener: (event: ServerEvent) => void): () => void;
  close(): Promise<void>;
}

export function localBus(): EventBus {
  const listeners = new Set<(event: ServerEvent) => void>();
  return {
    publish(event) {
      for (const listener of listeners) listener(event);
    },
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      listeners.clear();
    },
  };
}
