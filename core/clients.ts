import type { RouteArguments, RouteBody, RouteKey, RouteOutput } from './contract/types.ts';

export type Unsubscribe = () => void;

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
  signOut(): Promise<void>;
  /** Hears sign-in, sign-out, and the server's refusal of the token. */
  onChange(listener: (session: Session | null) => void): Unsubscribe;
}

export interface DataClient {
  /** Calls a route of the contract. Any failure is an `ApiError`. */
  call<K extends RouteKey>(route: K, ...input: RouteArguments<K>): Promise<RouteOutput<K>>;
  /** What an image needs to fetch a photo's URL through the gate. */
  photoSource(url: string): { uri: string; headers?: Record<string, string> };
  /** The time by the server's clock. */
  now(): number;
}
