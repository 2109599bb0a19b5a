import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { newRecording } from '#core/presence/recording/state.ts';
import { MINUTE } from '#core/time.ts';
import { gps, locationAt } from '#dev/testing/fake-phone/location.ts';
import { services } from '@/data/services';

const mockRouterLoads = jest.fn(() => typeof gps.runTask);
jest.mock('expo-router/entry', () => mockRouterLoads());
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const requests = [];
let answer = () => Response.json({ refusals: [] });

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 10), advanceTimers: true });
  process.env.EXPO_PUBLIC_SERVER_URL = 'http://127.0.0.1';
  globalThis.fetch = async (request) => {
    requests.push({ token: request.headers.get('Authorization'), ...(await request.json()) });
    return answer();
  };
  const recording = newRecording('ada', { visibility: 'discreet', openUntil: null });
  await AsyncStorage.setItem('session', JSON.stringify({ memberId: 'ada' }));
  await AsyncStorage.setItem(
    'recording',
    JSON.stringify({ ...recording, homeAsked: true, background: true }),
  );
  jest.requireActual('./entry');
});

beforeEach(() => {
  Object.assign(gps, { always: true, task: {} });
  requests.length = 0;
});

function wake() {
  jest.setSystemTime(Date.now() + 10 * MINUTE);
  const locations = [locationAt(gps.at, Date.now() - MINUTE), locationAt(gps.at)];
  return gps.runTask({ data: { locations }, error: null });
}

test('the background task is defined before the router loads', () => {
  expect(mockRouterLoads).toHaveReturnedWith('function');
});

test('with no screen, a keychain that throws means later: the pings wait, then go with the token', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  await wake();
  expect([requests, gps.task]).toEqual([[], {}]);

  SecureStore.getItemAsync.mockImplementation(async (key) => (key === 'token' ? 'secret' : null));
  await gps.runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
  expect(requests).toMatchObject([{ token: 'Bearer secret', pings: [gps.at] }]);
  expect(gps.task).toEqual({});
});

test("pings carry the server's time, whatever the phone's clock says", async () => {
  answer = () =>
    Response.json({ refusals: [] }, { headers: { 'X-Server-Time': Date.now() + 30 * MINUTE } });
  await wake();
  await wake();
  const ahead = Date.parse(requests.at(-1).pings.at(-1).recordedAt) - Date.now();
  expect(ahead / MINUTE).toBeGreaterThan(28);
});

test('a task that has lost "always" sends nothing and stops itself', async () => {
  gps.always = false;
  await wake();
  expect([requests, gps.task]).toEqual([[], null]);
});

test('a sign-in that was ended elsewhere stops the task and erases the queue', async () => {
  answer = () => Response.json({ code: 'signed_out', message: 'Sign in.' }, { status: 401 });
  await wake();
  expect([gps.task, await AsyncStorage.getItem('recording')]).toEqual([null, null]);
});

test('the token is stored so that a locked phone can read it, and no backup holds it', async () => {
  answer = () => Response.json({ token: 'next', memberId: 'bob', onboarded: true });
  await services.auth.verifyCode('challenge', '12345678');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'next', {
    keychainAccessible: 'after first unlock',
  });
});
