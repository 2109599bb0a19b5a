import type { AuthClient, KeyValueStore } from '#core/clients.ts';
import { inTurn } from '#core/in-turn.ts';
import { readJson } from '#core/stored-json.ts';
import type { Credential, Credentials } from './credentials.ts';
import { toApiError } from './failures.ts';
import type { Http } from './http.ts';
import type { ClientOptions } from './options.ts';

/** A sign-in that has ended on this device, kept until the server has ended it too. */
const TO_REVOKE = 'signed-out';

export function createAuth(
  http: Http,
  credentials: Credentials,
  storage: KeyValueStore,
  { tokenStore = storage, cookie, device }: ClientOptions,
): AuthClient {
  const queue = inTurn();

  async function revoke() {
    const ended = await readJson<Credential>(tokenStore, TO_REVOKE);
    if (!ended) return;
    await http.request('DELETE /auth/session', {}, ended).catch((error: unknown) => {
      if (![401, 403].includes(toApiError(error).status)) throw error;
    });
    await tokenStore.removeItem(TO_REVOKE);
  }
  const revokeIfPossible = () => queue(revoke).catch(() => undefined);
  http.online.subscribe(() => void (http.online.get() && revokeIfPossible()));

  return {
    onChange: credentials.onChange,
    requestCode: (to) => http.call('POST /auth/code', { body: to }),

    async verifyCode(challenge, code) {
      await revokeIfPossible();
      const body = { challenge, code, cookie, device };
      const { memberId, token, onboarded } = await http.call('POST /auth/session', { body });
      // The new cookie has replaced the old, so a later try would end the wrong sign-in.
      if (cookie) await tokenStore.removeItem(TO_REVOKE);
      await credentials.begin({ memberId }, token);
      return { onboarded };
    },

    async restore() {
      void revokeIfPossible();
      // Photos need the token at hand. A locked phone withholds it, but is still signed in.
      await credentials.current().catch(() => undefined);
      await http.clock.restored;
      return credentials.session();
    },

    async signOut() {
      const credential = await credentials.current();
      if (credential) {
        await tokenStore.setItem(TO_REVOKE, JSON.stringify(credential));
        await credentials.end(credential);
      }
      // The server may have been first to end it, as when the member deletes their account.
      await credentials.discardSetAside();
      await revokeIfPossible();
    },
  };
}
