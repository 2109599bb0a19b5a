import type { ApiError, Failure, FailureCode } from './api-error.ts';
import type { Draft, Message } from './chat/contract.ts';
import type { Channel, ChannelEvent } from './chat/socket.ts';
import type { RouteArguments, RouteBody, RouteKey, RouteOutput } from './contract/types.ts';
import type { Point } from './geo.ts';
import type { Place } from './places/contract.ts';

export type Unsubscribe = () => void;

/** A value that can be read at any time and says when it changes. */
export interface Watched<Value> {
  /** Returns the same object until the value changes. */
  get: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Small durable values. AsyncStorage fits it. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Session {
  memberId: string;
}

export interface AuthClient {
  requestCode(to: RouteBody<'POST /auth/code'>): Promise<RouteOutput<'POST /auth/code'>>;
  verifyCode(challenge: string, code: string): Promise<{ onboarded: boolean }>;
  /** Who is signed in on this device, read from storage with no network. */
  restore(): Promise<Session | null>;
  /** Works offline too: the server is told at the next chance. */
  signOut(): Promise<void>;
  /** Hears sign-in, sign-out, and the server's refusal of the token. */
  onChange(listener: (session: Session | null, refusal?: Failure) => void): Unsubscribe;
}

export interface UnsentMessage extends Draft {
  id: string;
  threadId: string;
  localState: 'sending' | 'failed';
  /** By the device's clock. */
  queuedAt: number;
  /** Set when the server refused the message, as opposed to not answering. */
  refusal?: FailureCode;
}

/** The stored messages that the server has yet to confirm, oldest first. */
export interface Outbox extends Watched<readonly UnsentMessage[]> {
  /** Resolves once the message is stored on the device. The thread's failed messages go first. */
  send(threadId: string, draft: Draft): Promise<void>;
  /** Sends the thread's failed messages again, in order. */
  retry(threadId: string): Promise<void>;
  discard(messageId: string): Promise<void>;
}

export interface ConversationState {
  /** Oldest first, with no gap. `undefined` until read from the device or the server. */
  messages: readonly Message[] | undefined;
  hasEarlier: boolean;
  /** Why the last load failed. */
  error: ApiError | undefined;
}

/** A thread's sent messages. They are kept up to date for as long as anything subscribes. */
export interface Conversation extends Watched<ConversationState> {
  loadEarlier: () => Promise<void>;
  /** Reads the latest messages afresh, as after a failure or a block. */
  reload: () => Promise<void>;
}

/** What a backend has to supply. `client/chat.ts` builds the rest of `DataClient` on it. */
export interface Transport {
  /** Calls a route of the contract. Any failure is an `ApiError`. */
  call: <K extends RouteKey>(route: K, ...input: RouteArguments<K>) => Promise<RouteOutput<K>>;
  subscribe: (channel: Channel, listener: (event: ChannelEvent) => void) => Unsubscribe;
}

export interface DataClient extends Transport {
  /** What an image needs to fetch a photo's URL through the gate. */
  photoSource(url: string): { uri: string; headers?: Record<string, string> };
  /** The time by the server's clock. */
  now(): number;
  /** Whether the server answered the last attempt to reach it. */
  online: Watched<boolean>;
  /** `false` in the background closes the socket. `true` reconnects now, without backoff. */
  setActive(active: boolean): void;
  outbox: Outbox;
  conversation(threadId: string): Conversation;
}

export interface PlaceSearch {
  /** With no text, the nearest places. */
  search(text: string, near?: Point, signal?: AbortSignal): Promise<Place[]>;
}

export interface Clients {
  auth: AuthClient;
  data: DataClient;
  places: PlaceSearch;
}
