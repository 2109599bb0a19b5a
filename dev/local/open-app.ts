/// <reference types="jest" />
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { emitter } from '#client/watched.ts';
import { gps } from '#dev/testing/fake-phone/location.ts';
import { tray } from '#dev/testing/fake-phone/tray.ts';
import { services } from '@/data/services';

const appStates = emitter<[AppStateStatus]>();
const log = jest.spyOn(console, 'info').mockImplementation();

// A file's first test also compiles the app.
jest.setTimeout(300_000);
jest.useFakeTimers({ now: new Date(2027, 2, 1, 10) });
jest
  .spyOn(AppState, 'addEventListener')
  .mockImplementation((_, listener) => ({ remove: appStates.subscribe(listener) }));
process.env.EXPO_PUBLIC_SERVICES = 'local';
jest.requireActual('../../app/services');
jest.requireActual('../../app/launch');

const calls = jest.spyOn(services.data, 'call');

/** The inputs of each call to a route so far. */
export const sent = (route: string) =>
  calls.mock.calls.filter(([called]) => called === route).map(([, input]) => input);

export const logged = () => log.mock.calls.map((words) => words.join(' '));

export const wait = (ms = 200) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The last match is the topmost: a sheet comes after what it covers. */
export async function press(name: string | RegExp, role = 'button') {
  for (const control of (await screen.findAllByRole(role, { name })).slice(-1))
    await fireEvent.press(control);
  await wait();
}

export async function setAppState(state: AppStateStatus) {
  Object.defineProperty(AppState, 'currentState', { value: state, configurable: true });
  gps.inBackground = state === 'background';
  await act(() => appStates.emit(state));
  await wait();
}

export async function signIn(email = 'sam@example.org') {
  const { challenge } = await services.auth.requestCode({ email });
  await services.auth.verifyCode(challenge, logged().at(-1)?.slice(-8) ?? '');
}

/** Launches the whole app on the local versions and a fake phone. */
export async function openApp(initialUrl = '/') {
  const app = await renderRouter('app/src/app', { initialUrl });
  await wait();
  return app;
}

afterEach(async () => {
  await act(() => services.auth.signOut());
  await wait(1000);
  await AsyncStorage.clear();
  for (const part of [gps, tray]) part.reset();
  jest.clearAllMocks();
});
