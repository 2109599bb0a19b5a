import { ApiError } from '#core/api-error.ts';
import type { RouteArguments, RouteKey, RouteOutput } from '#core/contract/types.ts';
import type { Hint } from '#core/hints.ts';
import { SECOND } from '#core/time.ts';
import { refreshAfter } from './changes';
import { services } from './services';

/** By the first word of a route's path. Any other may change anything, as a person does. */
const CHANGES: Record<string, Hint['kind']> = {
  me: 'me',
  moments: 'moment',
  threads: 'thread',
  notifications: 'notification',
};

const changedBy = (route: RouteKey) => CHANGES[route.split('/')[1] ?? ''] ?? 'person';

/** A long list may take longer to read again. The action is done all the same. */
const LONGEST_WAIT_MS = 2 * SECOND;

/** Calls a route that changes something, for a caller that shows the answer itself. */
export const send = <K extends RouteKey>(route: K, ...input: RouteArguments<K>) =>
  services.data.call(route, ...input).catch((error: unknown) => {
    // A conflict means that the screen was behind: the last spot went, the request was withdrawn.
    const behind = error instanceof ApiError && [404, 409].includes(error.status);
    if (behind) void refreshAfter(changedBy(route));
    throw error;
  });

/** Calls a route that changes something, and resolves once the screens show the change. */
export async function act<K extends RouteKey>(
  route: K,
  ...input: RouteArguments<K>
): Promise<RouteOutput<K>> {
  const answer = await send(route, ...input);
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, LONGEST_WAIT_MS);
    void refreshAfter(changedBy(route)).then(() => resolve(clearTimeout(timer)));
  });
  return answer;
}
