import { randomUUID } from 'node:crypto';
import { MINUTE } from '#core/time.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { flakyLink } from '#dev/testing/flaky-link.ts';
import { useWorld } from '#dev/testing/world.ts';
import { createClients } from './index.ts';
import { memoryStore } from './storage.ts';

const world = useWorld();

async function signIn(auth, email) {
  const { challenge } = await auth.requestCode({ email });
  await auth.verifyCode(challenge, world.outbox.codeSentTo(email));
}

async function signedInDevice() {
  const link = flakyLink();
  const stores = { storage: memoryStore(), tokenStore: memoryStore() };
  const launch = (changed?) =>
    createClients({ baseUrl: world.url, ...link, ...stores, draftKeys: ['drafts'], ...changed });
  const clients = launch();
  const email = `${randomUUID()}@example.org`;
  await signIn(clients.auth, email);
  const token = await stores.tokenStore.getItem('token');
  const elsewhere = createClients({ baseUrl: world.url, token }).data;
  return { ...clients, ...stores, link, launch, email, token, elsewhere };
}

const signedOut = (data) => expect(data.call('GET /me')).rejects.toMatchObject({ status: 401 });

test('a sign-in is restored with no network, and its photos carry the token', async () => {
  const { data, link, launch, token } = await signedInDevice();
  const { id } = await data.call('GET /me');
  link.down = true;
  const restarted = launch();
  expect(await restarted.auth.restore()).toEqual({ memberId: id });
  expect(restarted.data.photoSource('/api/photos/1')).toEqual({
    uri: `${world.url}/api/photos/1`,
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(restarted.data.photoSource('blob:picked')).toEqual({ uri: 'blob:picked' });
});

test('a locked keychain means later, never signed out', async () => {
  const { launch, tokenStore } = await signedInDevice();
  const locked = jest.spyOn(tokenStore, 'getItem').mockRejectedValue(new Error('Locked'));
  const { auth, data } = launch();
  expect(await auth.restore()).not.toBeNull();
  await expect(data.call('GET /me')).rejects.toMatchObject({ code: 'offline' });
  locked.mockRestore();
  await data.call('GET /me');
});

test('a token that outlived an uninstall is not used', async () => {
  const { launch } = await signedInDevice();
  const { auth, data } = launch({ storage: memoryStore() });
  expect(await auth.restore()).toBeNull();
  await signedOut(data);
});

test('a sign-in ended elsewhere signs an idle device out, through its socket', async () => {
  const { auth, data, elsewhere, tokenStore, link } = await signedInDevice();
  const [heard, changed] = [jest.fn(), jest.fn()];
  auth.onChange(changed);
  data.subscribe(`user:${(await auth.restore()).memberId}`, heard);
  await eventually(() => expect(heard).toHaveBeenCalled());

  await elsewhere.call('DELETE /auth/session');
  await eventually(() =>
    expect(changed.mock.calls).toMatchObject([[null, { code: 'signed_out' }]]),
  );
  expect(await auth.restore()).toBeNull();
  expect(await tokenStore.getItem('token')).toBeNull();
  await eventually(() => expect(link.sockets.size).toBe(0));
});

test('signing out offline works at once, and revokes the token at the next start', async () => {
  const { auth, link, launch, elsewhere } = await signedInDevice();
  link.down = true;
  await auth.signOut();
  await elsewhere.call('GET /me');

  link.down = false;
  expect(await launch().auth.restore()).toBeNull();
  await eventually(() => signedOut(elsewhere));
});

describe('what was unsent when a sign-in expired', () => {
  async function expiredDevice() {
    const device = await signedInDevice();
    const { data, storage, link, elsewhere } = device;
    link.down = true;
    await data.outbox.send(randomUUID(), { body: 'In the metro' });
    await storage.setItem('drafts', 'Half a thought');
    await elsewhere.call('DELETE /auth/session');
    link.down = false;
    await signedOut(data);
    // As the app does.
    await storage.removeItem('drafts');
    world.clock.advance(MINUTE);
    const words = async () => [
      ...data.outbox.get().map(({ body }) => body),
      await storage.getItem('drafts'),
    ];
    expect(await words()).toEqual([null]);
    return { ...device, words, [Symbol.dispose]: device.close };
  }

  test('comes back to the same member', async () => {
    using device = await expiredDevice();
    await signIn(device.auth, device.email);
    await eventually(async () =>
      expect(await device.words()).toEqual(['In the metro', 'Half a thought']),
    );
  });

  test('is erased when someone else signs in', async () => {
    using device = await expiredDevice();
    await signIn(device.auth, `${randomUUID()}@example.org`);
    await device.data.call('GET /me');
    expect(await device.words()).toEqual([null]);
    expect(await device.storage.getItem('set-aside')).toBeNull();
  });

  test('is erased by the sign-out that follows deleting an account', async () => {
    using device = await expiredDevice();
    expect(await device.storage.getItem('set-aside')).toContain('In the metro');
    await device.auth.signOut();
    expect(await device.storage.getItem('set-aside')).toBeNull();
  });
});
