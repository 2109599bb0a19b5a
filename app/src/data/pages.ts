import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page, RouteArguments, RouteOutput } from '#core/contract/types.ts';
import type { ReadKey } from './cache';
import { isGone } from './failures';
import { sightOf, type HeldPage } from './long-lists';
import { queryOptionsFor, type ReadArguments } from './read';
import { services } from './services';

type ListKey = { [K in ReadKey]: RouteOutput<K> extends Page<unknown> ? K : never }[ReadKey];
type ItemOf<K extends ListKey> = RouteOutput<K> extends Page<infer Item> ? Item : never;

export interface Pages<Item> {
  /** Of all the pages read so far. */
  items: Item[];
  /** Those not to show: a refresh reads only the start of a list and what is near the rows in sight. */
  outdated: ReadonlySet<Item>;
  /** Says which rows are in sight, so that outdated ones near them are read again. */
  lookAt: (items: Item[]) => void;
  loaded: boolean;
  hasMore: boolean;
  error: Error | null;
  loadMore: () => Promise<unknown>;
  refetch: () => Promise<unknown>;
}

/** `flatMap` copies item by item, and takes many times as long. */
const itemsOf = <Item>(pages: Page<Item>[] = []) =>
  ([] as Item[]).concat(...pages.map((page) => page.items));

/** As `useRead`, for a route that answers with a list. `List` draws the result. */
export function usePages<K extends ListKey>(route: K, ...rest: ReadArguments<K>): Pages<ItemOf<K>> {
  const input = rest[0] as { query?: object } | null | undefined;
  const queryKey = [route, input ?? {}, 'pages'];
  const sight = sightOf(queryKey);
  type Held = HeldPage<ItemOf<K>>;

  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...queryOptionsFor<K>(...rest),
    queryKey,
    initialPageParam: { at: 0, cursor: '' },
    getNextPageParam: ({ next }: Held, { length }) => (next ? { at: length, cursor: next } : null),
    async queryFn({ client, pageParam: { at, cursor } }): Promise<Held> {
      const held = client.getQueryData<InfiniteData<Held>>(queryKey)?.pages[at];
      if (held && !sight.isWorthReading(at)) return { ...held, outdated: true };
      const paged = cursor ? { ...input, query: { ...input?.query, cursor } } : input;
      return (await services.data.call(route, ...([paged] as RouteArguments<K>))) as Held;
    },
  });
  const pages = isGone(error) ? undefined : data?.pages;
  const items = useMemo(() => itemsOf(pages), [pages]);
  const outdated = useMemo(() => new Set(itemsOf(pages?.filter((page) => page.outdated))), [pages]);

  function lookAt(seen: ItemOf<K>[]) {
    if (!pages) return;
    sight.moveTo(seen.map((item) => pages.findLastIndex((page) => page.items.includes(item))));
    const due = pages.some((page, at) => page.outdated && sight.isDue(at));
    if (due && !error) void refetch({ cancelRefetch: false });
  }

  async function loadMore() {
    if (!hasNextPage) return;
    const joined = await fetchNextPage({ cancelRefetch: false });
    // That only waited for a refresh that was under way.
    if (!joined.error && joined.hasNextPage && joined.data?.pages.length === pages?.length) {
      await fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    items,
    outdated,
    lookAt,
    loaded: !!pages,
    hasMore: hasNextPage,
    error,
    loadMore,
    refetch,
  };
}
