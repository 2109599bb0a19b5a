import type { Cipher } from '#core/presence/recording/locker.ts';
import { seal, unseal } from '#server/seal.ts';

/** Node's AES-GCM, in place of a device's. */
export const nodeCipher: Cipher = {
  seal: (text, key) => Promise.try(() => seal(Buffer.from(key, 'hex'), Buffer.from(text))),
  open: (sealed, key) => Promise.try(() => unseal(Buffer.from(key, 'hex'), sealed).toString()),
};
