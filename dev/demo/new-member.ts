import { randomUUID } from 'node:crypto';
import { createClients } from '#client/index.ts';
import { memoryStore } from '#client/storage.ts';
import { newcomer } from '#dev/town/newcomer.ts';
import type { DemoOutbox } from './outbox.ts';

/** Signs a member up through the API. `storage` is what a tab must hold to be signed in as them. */
export async function signUpNewcomer(baseUrl: string, outbox: DemoOutbox, index: number) {
  const stored: Record<string, string> = {};
  const storage = {
    ...memoryStore(),
    setItem: async (key: string, value: string) => void (stored[key] = value),
  };
  const { auth, data, close } = createClients({ baseUrl, storage, device: 'web' });
  try {
    const email = `member-${randomUUID().slice(0, 8)}@example.org`;
    const { profile, photo } = await newcomer(index);
    const { challenge } = await auth.requestCode({ email });
    await auth.verifyCode(challenge, outbox.codeSentTo(email) ?? '');
    await data.call('PUT /me/profile', { body: { ...profile, acceptTerms: true } });
    await data.call('POST /me/photos', {
      file: { bytes: new Uint8Array(photo), type: 'image/png' },
    });
    return { email, storage: stored };
  } finally {
    close();
  }
}
