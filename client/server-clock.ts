import type { KeyValueStore } from '#core/clients.ts';
import { readJson } from '#core/stored-json.ts';
import { SECOND } from '#core/time.ts';

const KEY = 'clock-offset';

/** The network's delay alone moves the offset by less than this. */
const WORTH_STORING_MS = 2 * SECOND;

export type ServerClock = ReturnType<typeof createServerClock>;

/** The server's time, as an offset from the device's. It is stored for a start with no network. */
export function createServerClock(storage: KeyValueStore) {
  let stored = 0;
  let heard: number | undefined;

  // Any answer gives the offset again, so a copy that cannot be read or written loses little.
  return {
    restored: readJson<number>(storage, KEY).then(
      (offset) => void (stored = offset ?? 0),
      () => undefined,
    ),
    now: () => Date.now() + (heard ?? stored),
    hear(serverTime: number) {
      heard = serverTime - Date.now();
      if (Math.abs(heard - stored) < WORTH_STORING_MS) return;
      stored = heard;
      storage.setItem(KEY, JSON.stringify(stored)).catch(() => undefined);
    },
  };
}
