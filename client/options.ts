import type { KeyValueStore } from '#core/clients.ts';
import type { RouteBody } from '#core/contract/types.ts';

export interface ClientOptions {
  /** The server's address, without `/api`. */
  baseUrl: string;
  /** Holds who is signed in, the outbox and recent messages. By default, memory. */
  storage?: KeyValueStore;
  /** Keys of `storage` that, like the outbox, come back to a member whose sign-in had expired. */
  draftKeys?: string[];
  /** Holds the token. By default, `storage`. */
  tokenStore?: KeyValueStore;
  /** A token got elsewhere. */
  token?: string;
  /** Ask for an HttpOnly cookie in place of a token. */
  cookie?: boolean;
  device?: RouteBody<'POST /auth/session'>['device'];
  fetch?: typeof fetch;
  WebSocket?: typeof WebSocket;
  /** For message ids. React Native has no `crypto` of its own. */
  randomBytes?: (count: number) => Uint8Array;
}
