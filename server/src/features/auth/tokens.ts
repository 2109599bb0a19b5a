import { SignJWT } from 'jose/jwt/sign';
import { jwtVerify } from 'jose/jwt/verify';
import { LRUCache } from 'lru-cache';
import type { Keyring } from '#server/keyring.ts';

const ALGORITHM = 'HS256';

/** Only the signature's check is kept. Whether the sign-in still stands is asked every time. */
const verified = new LRUCache<string, { keys: Keyring; sessionId: string }>({ max: 20_000 });

export const signToken = (keys: Keyring, memberId: string, sessionId: string) =>
  new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(memberId)
    .setJti(sessionId)
    .sign(keys.tokens);

export async function sessionIdOf(keys: Keyring, token: string): Promise<string | undefined> {
  const known = verified.get(token);
  if (known?.keys === keys) return known.sessionId;
  const result = await jwtVerify(token, keys.tokens, { algorithms: [ALGORITHM] }).catch(() => null);
  const sessionId = result?.payload.jti;
  if (sessionId) verified.set(token, { keys, sessionId });
  return sessionId;
}
