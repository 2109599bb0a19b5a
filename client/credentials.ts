import type { Failure } from '#core/api-error.ts';
import type { KeyValueStore, Session } from '#core/clients.ts';
import { inTurn } from '#core/in-turn.ts';
import { readJson } from '#core/stored-json.ts';
import type { ClientOptions } from './options.ts';
import { OUTBOX_KEY } from './outbox-store.ts';
import { createSetAside } from './set-aside.ts';
import { emitter } from './watched.ts';

const SESSION = 'session';
const TOKEN = 'token';

/** What a request proves itself with. It has no token where a cookie does that. */
export interface Credential {
  token?: string;
}

export const headersFor = (credential: Credential | null | undefined) =>
  credential?.token ? { Authorization: `Bearer ${credential.token}` } : undefined;

export type Credentials = ReturnType<typeof createCredentials>;

/** Keeps who is signed in on this device. */
export function createCredentials(storage: KeyValueStore, options: ClientOptions) {
  const { tokenStore = storage, token: given, draftKeys = [] } = options;
  const setAside = createSetAside(storage, [OUTBOX_KEY, ...draftKeys]);
  const changes = emitter<[Session | null, Failure?]>();
  const queue = inTurn();
  /** `undefined` until read. A locked iPhone throws, and is asked again at the next call. */
  let held: Credential | null | undefined = given ? { token: given } : undefined;

  const session = () => readJson<Session>(storage, SESSION);

  // iOS keeps a token through an uninstall, so one counts only beside a stored session.
  async function read() {
    if (held !== undefined) return held;
    held = (await session()) && { token: (await tokenStore.getItem(TOKEN)) ?? undefined };
    return held;
  }

  return {
    session: () => queue(session),
    current: () => queue(read),
    held: () => held,
    onChange: changes.subscribe,
    discardSetAside: () => queue(setAside.discard),

    begin: (next: Session, token: string | undefined) =>
      queue(async () => {
        await setAside.returnTo(next);
        if (token) await tokenStore.setItem(TOKEN, token);
        await storage.setItem(SESSION, JSON.stringify(next));
        if (held) changes.emit(null);
        held = { token };
        changes.emit(next);
      }),

    /** A late refusal of an earlier credential leaves the present one alone. */
    end: (credential: Credential, refusal?: Failure) =>
      queue(async () => {
        if (credential !== held) return;
        held = null;
        const ended = await session();
        // A full device must still sign out.
        if (refusal && ended) await setAside.keepFor(ended).catch(() => undefined);
        await storage.removeItem(SESSION);
        changes.emit(null, refusal);
        await tokenStore.removeItem(TOKEN);
      }),
  };
}
