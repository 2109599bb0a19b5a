import { emitter } from '#client/watched.ts';
import { ApiError } from '#core/api-error.ts';
import type { AuthClient, KeyValueStore, Session } from '#core/clients.ts';
import { LIMITS } from '#core/limits.ts';
import { readJson } from '#core/stored-json.ts';
import { isNewcomer } from './tables.ts';

const KEY = 'local-session';

/** Writes each code to the log. A member's id is the address that they signed in with. */
export function createLocalAuth(storage: KeyValueStore): AuthClient {
  const changes = emitter<[Session | null]>();
  const codes = new Map<string, string>();
  return {
    onChange: changes.subscribe,
    restore: () => readJson<Session>(storage, KEY),

    requestCode({ email = '' }) {
      const code = Math.random().toFixed(LIMITS.code.digits).slice(2);
      codes.set(email, code);
      console.info(`Local sign-in code for ${email}: ${code}`);
      return Promise.resolve({ challenge: email });
    },

    async verifyCode(memberId, code) {
      if (code !== codes.get(memberId))
        throw new ApiError(400, { code: 'wrong_code', message: 'The code is in the log.' });
      await storage.setItem(KEY, JSON.stringify({ memberId }));
      changes.emit({ memberId });
      return { onboarded: !isNewcomer(memberId) };
    },

    async signOut() {
      await storage.removeItem(KEY);
      changes.emit(null);
    },
  };
}
