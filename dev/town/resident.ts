import { createClients } from '#client/index.ts';
import { ApiError } from '#core/api-error.ts';
import type { Transport } from '#core/clients.ts';
import { inTurn } from '#core/in-turn.ts';
import type { Character } from './cast.ts';
import { drawFace } from './face.ts';
import type { Memory } from './memory.ts';
import { residentProfile } from './personas.ts';

const DOMAIN = '@residents.invalid';
export const isResident = (address: string) => address.endsWith(DOMAIN);

export interface Surroundings {
  url: string;
  now: () => number;
  codeSentTo: (address: string) => string | undefined;
  onError: (error: unknown) => void;
}

/** A resident who is signed in. */
export interface Self {
  id: string;
  index: number;
  call: Transport['call'];
}

/** A visitor may block a resident, suspend one or take the last spot. That is life, not a fault. */
const isRebuff = (error: unknown) =>
  error instanceof ApiError && error.status > 400 && error.status < 500;

/** A member like any other, who signs up at their first act. */
export function createResident(
  character: Character,
  index: number,
  { url, codeSentTo, onError }: Surroundings,
  memory: Memory,
  onNews: () => void,
) {
  const queue = inTurn();
  let session: (Self & { close(): void }) | undefined;
  let closed = false;

  async function signIn() {
    const { call } = createClients({ baseUrl: url }).data;
    const email = `resident-${index}${DOMAIN}`;
    const { challenge } = await call('POST /auth/code', { body: { email } });
    const body = { challenge, code: codeSentTo(email) ?? '' };
    const { memberId, token } = await call('POST /auth/session', { body });
    return (memory.accounts[index] = { id: memberId, token });
  }

  async function connect() {
    const kept = memory.accounts[index];
    const { id, token } = kept?.token ? kept : await signIn();
    const clients = createClients({ baseUrl: url, token });
    clients.auth.onChange(() => {
      clients.close();
      session = undefined;
      memory.accounts[index] = { id };
    });
    return { id, index, ...clients.data, close: () => clients.close() };
  }

  async function introduce({ call }: Self) {
    const { language } = memory;
    const account = memory.accounts[index]!;
    if (account.language === language) return;
    const { photos } = await call('PUT /me/profile', {
      body: residentProfile(character, index, language),
    });
    if (photos.length === 0) {
      if (index % 3 === 1)
        await call('PUT /me/visibility', { body: { mode: 'open', until: null } });
      await call('POST /me/photos', {
        file: { bytes: await drawFace(character), type: 'image/png' },
      });
    }
    account.language = language;
  }

  async function wake(): Promise<Self> {
    if (session) {
      const self = session;
      await introduce(self);
      return self;
    }
    const fresh = await connect();
    await introduce(fresh);
    fresh.subscribe(`user:${fresh.id}`, (event) => {
      if (event.type !== 'hint' || event.data.kind !== 'crossing') onNews();
    });
    return (session = fresh);
  }

  /** A long skip of the clock ends every sign-in. A second try begins with a new one. */
  function attempt<Result>(deed: (self: Self) => Promise<Result>) {
    const tryOnce = () => queue(async () => (closed ? undefined : deed(await wake())));
    return tryOnce().catch((error: unknown) => {
      if (error instanceof ApiError && error.code === 'signed_out') return tryOnce();
      throw error;
    });
  }

  return {
    index,
    /** Does one thing at a time, and throws what the server refuses. */
    attempt,
    /** The same, shrugging off a refusal. */
    act: <Result>(deed: (self: Self) => Promise<Result>) =>
      attempt(deed).catch((error: unknown) => void (isRebuff(error) || onError(error))),
    async close() {
      closed = true;
      await queue(() => Promise.resolve(session?.close()));
    },
  };
}

export type Resident = ReturnType<typeof createResident>;
