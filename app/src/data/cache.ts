import { QueryClient, type Query } from '@tanstack/react-query';
import type { RouteKey } from '#core/contract/types.ts';
import { DAY, MINUTE } from '#core/time.ts';

export type ReadKey = Extract<RouteKey, `GET ${string}`>;

export const KEPT_FOR_MS = 14 * DAY;

/** Every query's key starts with its route: `['GET /me']`, `['GET /people/:id', { params }]`. */
export const cache = new QueryClient({
  defaultOptions: {
    queries: {
      // Hints say when something changes. This only bounds what a lost one costs.
      staleTime: MINUTE,
      gcTime: KEPT_FOR_MS,
      // The client retries, and only a call can find that the server is back.
      retry: false,
      networkMode: 'always',
    },
  },
});

/** Reads again the routes under these paths, such as `/threads`. With none, every route. */
export async function refresh(...paths: string[]) {
  const predicate = ({ queryKey: [route] }: Query) =>
    paths.length === 0 || paths.some((path) => String(route).startsWith(`GET ${path}`));
  // Invalidating does not restart these reads, whose answers may be older than the change.
  const underWay = cache
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined || !query.isActive());
  await Promise.allSettled([
    cache.invalidateQueries({ predicate }),
    ...underWay.flatMap((query) => query.promise ?? []),
  ]);
  if (underWay.length > 0)
    await cache.invalidateQueries({ predicate: (query) => underWay.includes(query) });
}
