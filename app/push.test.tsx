import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { logged, openApp, press, sent, setAppState, signIn, wait } from '#dev/local/open-app.ts';
import { tray } from '#dev/testing/fake-phone/tray.ts';
import { services } from '@/data/services';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { eas: { projectId: 'project' } } } },
}));

const FROM_LEA = { kind: 'message', id: 'lea' };

const tokens = () => sent('PUT /me/push-token').map(({ body }) => body.token);

/** She answers every message. */
async function leaWrites() {
  await act(() => services.data.outbox.send('lea', { body: 'Hello?' }));
  await wait();
}

beforeEach(() => signIn());

test('push is asked for by a button, outlasts a failed token, and follows a changed one', async () => {
  tray.reachesExpo = false;
  await openApp('/settings/notifications');
  expect(tray.allowed).toBeUndefined();
  await press('Turn on notifications');
  expect([tray.allowed, tokens()]).toEqual([true, []]);
  expect(tray.channels.has('messages')).toBe(Platform.OS === 'android');

  tray.reachesExpo = true;
  await setAppState('background');
  await setAppState('active');
  tray.changeToken('second');
  await wait();
  expect(tokens()).toEqual(['ExponentPushToken[first]', 'ExponentPushToken[second]']);
});

test('a tap opens its screen, also from a cold start, and only once', async () => {
  tray.tap({ kind: 'stay_in_touch', id: 'walk' });
  const app = await openApp();
  expect([app.getPathname(), tray.lastTap]).toEqual(['/moments/walk/stay-in-touch', null]);
  await act(() => tray.tap({ kind: 'unlock_request', id: 'omar' }));
  expect(app.getPathname()).toBe('/people/omar');
  await act(() => tray.tap({ kind: 'from_a_newer_server', id: 'omar' }));
  expect(app.getPathname()).toBe('/notifications');
});

test('a notification is a banner without any permission, unless its topic is off', async () => {
  tray.allowed = false;
  const app = await openApp('/settings/notifications');
  await press('Messages', 'switch');
  await leaWrites();
  expect(screen.queryByTestId('notification-banner')).toBeNull();
  await press('Messages', 'switch');
  await leaWrites();
  await press(/Sounds good/);
  expect(app.getPathname()).toBe('/chats/lea');
});

test('opening a chat clears its pushes and its share of the badge, and mutes it', async () => {
  await openApp('/crossings');
  await leaWrites();
  expect(logged().at(-1)).toContain('"body":"Sounds good!"');
  expect([tray.shown.length, tray.badge]).toEqual([1, 2]);
  await press('Dismiss notification');

  await act(() => router.push('/chats/lea'));
  await leaWrites();
  await wait(2000);
  expect([tray.shown.length, tray.badge]).toEqual([0, 0]);
  expect(screen.queryByTestId('notification-banner')).toBeNull();
  expect(await tray.receive(FROM_LEA)).toMatchObject({ shouldPlaySound: false });
  expect(await tray.receive({ ...FROM_LEA, id: 'games' })).toMatchObject({ shouldPlaySound: true });
});

test("sign-out leaves the phone's next user no push, badge, token or stored word", async () => {
  const stored = async () =>
    JSON.stringify(await services.storage.multiGet(await services.storage.getAllKeys()));
  await openApp('/chats/lea');
  await act(() => router.push('/settings'));
  await leaWrites();
  await wait(2000);
  expect(await stored()).toMatch(/Good to meet you/);
  expect([tray.shown.length, tray.badge]).toEqual([1, 1]);

  const clearPhotos = jest.spyOn(Image, 'clearDiskCache');
  await act(() => services.auth.signOut());
  await wait(2000);
  expect(clearPhotos).toHaveBeenCalled();
  expect(tray).toMatchObject({ shown: [], badge: 0, nativeToken: null });
  expect(await stored()).not.toMatch(/Good to meet you|Lea|sam@example/);
});
