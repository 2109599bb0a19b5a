import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import {
  persistQueryClient,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '#core/clients.ts';
import { buildId } from '@/platform/releases';
import { cache, KEPT_FOR_MS } from './cache';
import { isGone } from './failures';
import { FIRST_PAGES } from './long-lists';
import { services } from './services';

const KEY = 'cache';
const MOST = { queries: 80, pages: FIRST_PAGES };

function isWorthStoring({ queryKey: [route], state }: Query) {
  // Reports quote other members' conversations, which must not stay on a moderator's device.
  if (String(route).startsWith('GET /moderation')) return false;
  // An answer that could not be refreshed offline is still the best there is.
  return state.data !== undefined && !isGone(state.error);
}

function firstPages(data: unknown) {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, MOST.pages), pageParams: pageParams.slice(0, MOST.pages) };
}

/** Keeps what is on screen and then the most recent answers, so that the copy stays small. */
function serialize(stored: PersistedClient) {
  const inUse = (hash: string) => Number(!!cache.getQueryCache().get(hash)?.getObserversCount());
  const queries = [...stored.clientState.queries]
    .sort(
      (a, b) =>
        inUse(b.queryHash) - inUse(a.queryHash) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .slice(0, MOST.queries)
    .map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: firstPages(state.data),
        status: 'success',
        error: null,
        // No hint arrives while the app is closed.
        isInvalidated: true,
      },
    }));
  return JSON.stringify({ ...stored, clientState: { mutations: [], queries } });
}

/** Fills the cache from the member's stored copy, and keeps that copy current until stopped. */
export async function openStoredCache(memberId: string) {
  let open = true;
  const storage: KeyValueStore = {
    getItem: (key) => services.storage.getItem(key),
    // Writes are delayed, and one may come due after the wipe.
    setItem: async (key, value) => (open ? services.storage.setItem(key, value) : undefined),
    removeItem: (key) => services.storage.removeItem(key),
  };
  const [stop, restored] = persistQueryClient({
    queryClient: cache,
    persister: createAsyncStoragePersister({
      storage,
      key: KEY,
      throttleTime: 250,
      serialize,
      retry: removeOldestQuery,
    }),
    // Another build's answers may lack fields that this one reads.
    buster: `${buildId} ${memberId}`,
    maxAge: KEPT_FOR_MS,
    dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
  });
  // An unreadable copy is discarded, and the server has everything.
  await restored.catch(() => {});
  return () => {
    open = false;
    stop();
  };
}

export async function wipeStoredCache() {
  cache.clear();
  await services.storage.removeItem(KEY);
}
