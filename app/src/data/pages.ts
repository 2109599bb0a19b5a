import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page, RouteArguments, RouteOutput } from '#core/contract/types.ts';
import type { ReadKey } from './cache';
import { isGone } from './failures';
import { queryOptionsFor, type ReadArguments } from './read';
import { services } from './services';

type ListKey = { [K in ReadKey]: RouteOutput<K> extends Page<unknown> ? K : never }[ReadKey];
type ItemOf<K extends ListKey> = RouteOutput<K> extends Page<infer Item> ? Item : never;

export interface Pages<Item> {
  /** Of all the pages read so far. */
  items: Item[];
  loaded: boolean;
  hasMore: boolean;
  error: Error | null;
  loadMore: () => Promise<unknown>;
  refetch: () => Promise<unknown>;
}

/** As `useRead`, for a route that answers with a list. `List` draws the result. */
export function usePages<K extends ListKey>(route: K, ...rest: ReadArguments<K>): Pages<ItemOf<K>> {
  const input = rest[0] as { query?: object } | null | undefined;
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...queryOptionsFor<K>(...rest),
    queryKey: [route, input ?? {}, 'pages'],
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<ItemOf<K>>) => page.next,
    async queryFn({ pageParam: cursor }) {
      const paged = cursor ? { ...input, query: { ...input?.query, cursor } } : input;
      return (await services.data.call(route, ...([paged] as RouteArguments<K>))) as Page<
        ItemOf<K>
      >;
    },
  });
  const pages = isGone(error) ? undefined : data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  async function loadMore() {
    if (!hasNextPage) return;
    const joined = await fetchNextPage({ cancelRefetch: false });
    // That only waited for a refresh that was under way.
    if (!joined.error && joined.hasNextPage && joined.data?.pages.length === pages?.length) {
      await fetchNextPage({ cancelRefetch: false });
    }
  }

  return { items, loaded: !!pages, hasMore: hasNextPage, error, loadMore, refetch };
}
