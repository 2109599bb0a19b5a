import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { RouteArguments, RouteInput, RouteOutput } from '#core/contract/types.ts';
import type { ReadKey } from './cache';
import { isGone } from './failures';
import { services } from './services';

interface ReadOptions {
  enabled?: boolean;
  /** In milliseconds, for what changes with no hint. */
  refetchInterval?: number | false;
  staleTime?: number;
  /** Shows the last answer while that for a new input loads. */
  keepPrevious?: boolean;
}

export type ReadArguments<K extends ReadKey> =
  object extends RouteInput<K>
    ? [input?: RouteInput<K> | null, options?: ReadOptions]
    : [input: RouteInput<K> | null, options?: ReadOptions];

export interface Read<Answer> {
  /** The latest answer, from the stored cache if need be. Gone once the server hides it. */
  data: Answer | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function queryOptionsFor<K extends ReadKey>(...[input, given]: ReadArguments<K>) {
  const { keepPrevious, enabled = true, ...options } = given ?? {};
  return {
    ...options,
    enabled: enabled && input !== null,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** Reads a route and follows its changes. A `null` input waits. */
export function useRead<K extends ReadKey>(
  route: K,
  ...rest: ReadArguments<K>
): Read<RouteOutput<K>> {
  const [input] = rest;
  const { data, error, refetch } = useQuery<unknown>({
    ...queryOptionsFor<K>(...rest),
    queryKey: input === undefined ? [route] : [route, input],
    queryFn: () => services.data.call(route, ...([input] as RouteArguments<K>)),
  });
  return { data: isGone(error) ? undefined : (data as RouteOutput<K>), error, refetch };
}
