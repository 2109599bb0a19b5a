import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Cipher } from '#core/presence/recording/locker.ts';

/** The device's own AES-GCM, which takes and gives base64. */
export const cipher: Cipher = {
  async seal(text, key) {
    const sealed = await aesEncryptAsync(btoa(text), await AESEncryptionKey.import(key, 'hex'));
    return sealed.combined('base64');
  },
  async open(sealed, key) {
    const data = AESSealedData.fromCombined(sealed);
    const secret = await AESEncryptionKey.import(key, 'hex');
    return atob(await aesDecryptAsync(data, secret, { output: 'base64' }));
  },
};
