import { hkdfSync } from 'node:crypto';

/** One key for each use, all derived from the `SECRET` setting. */
export type Keyring = Record<'tokens' | 'codes' | 'addresses' | 'cursors', Buffer>;

export function deriveKeys(secret: string): Keyring {
  const derive = (use: keyof Keyring) => Buffer.from(hkdfSync('sha256', secret, '', use, 32));
  return {
    tokens: derive('tokens'),
    codes: derive('codes'),
    addresses: derive('addresses'),
    cursors: derive('cursors'),
  };
}
