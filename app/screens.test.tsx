import { globSync } from 'node:fs';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';
import { openApp, press, setAppState, signIn, wait } from '#dev/local/open-app.ts';
import { services } from '@/data/services';

/** For each route file: an address, and words that show only once its data has come. */
const SCREENS = {
  '(tabs)/index': ['/', 'Only people you cross paths with see you.'],
  '(tabs)/crossings': ['/crossings', /Omar/],
  '(tabs)/moments': ['/moments', 'Coffee before work'],
  '(tabs)/chats': ['/chats', 'Good to meet you!'],
  '(tabs)/settings': ['/settings', 'Sam'],
  'chats/[id]': ['/chats/lea', 'Good to meet you!'],
  'people/[id]': ['/people/lea', 'Always up for a walk by the river.'],
  'moments/new': ['/moments/new', 'Brunch'],
  'moments/[id]/index': ['/moments/coffee', 'Corner Café'],
  'moments/[id]/edit': ['/moments/games/edit', 'Corner Café'],
  'moments/[id]/again': ['/moments/games/again', 'Corner Café'],
  'moments/[id]/stay-in-touch': ['/moments/walk/stay-in-touch', /Omar/],
  free: ['/free', 'Coffee'],
  report: ['/report', /Lea/],
  requests: ['/requests', /Omar/],
  history: ['/history', /Lea/],
  notifications: ['/notifications', 'Nothing new'],
  'moderation/index': ['/moderation', /Max/],
  'moderation/[id]': ['/moderation/report', /Cheap watches/],
  'settings/account': ['/settings/account', /Delete/],
  'settings/alerts': ['/settings/alerts', 'Brunch'],
  'settings/blocked': ['/settings/blocked', /blocked/],
  'settings/location': ['/settings/location', 'Set your home'],
  'settings/notifications': ['/settings/notifications', 'Reminders'],
  'settings/privacy': ['/settings/privacy', /S\./],
  'settings/profile': ['/settings/profile', 'Main'],
  'settings/sign-ins': ['/settings/sign-ins', /This device/],
};

beforeEach(() => signIn());

test('every screen opens on the local versions, with no failed call and no error logged', async () => {
  const files = globSync('**/[!_]*.tsx', { cwd: 'app/src/app/(member)' });
  expect(Object.keys(SCREENS).sort()).toEqual(
    Array.from(files, (file) => file.slice(0, -4)).sort(),
  );

  const errors = jest.spyOn(console, 'error');
  await openApp();
  const blank = [];
  for (const [path, words] of Object.values(SCREENS)) {
    await act(() => router.replace(path));
    await wait();
    if (screen.queryAllByText(words).length === 0) blank.push(path);
  }
  expect(blank).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
  await Promise.all(services.data.call.mock.results.map(({ value }) => value));
});

test('a member joins a Moment, writes in its chat and gets an answer', async () => {
  await openApp('/moments');
  await press(/Coffee before work/, 'link');
  await press('Request to join');
  await press('Continue');
  await press('Open chat', 'link');
  await fireEvent.changeText(screen.getByLabelText(/^Message to/), 'See you there');
  await press('Send');
  expect(screen.getByText('See you there')).toBeOnTheScreen();
  expect(screen.getByText('Sounds good!')).toBeOnTheScreen();
});

test("a Moment's screen reads out the member's new part, and not its title or its countdown", async () => {
  await signIn('kim@example.org');
  await openApp('/moments/coffee');
  await press('Request to join');
  await press('Continue');
  const [live] = screen.container.queryAll(({ props }) => props['aria-live']);
  expect(within(live).getByText('Going')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Coffee/)).toHaveLength(2);
  expect(within(live).queryAllByText(/^Coffee/)).toHaveLength(0);
});

test('a Connection is celebrated, and its removal is not', async () => {
  const bursts = () => screen.queryAllByTestId('burst', { includeHiddenElements: true });
  await signIn('noa@example.org');
  await openApp('/people/lea');
  await screen.findByText('Remove Connection');
  expect(bursts()).toHaveLength(1);
  await press('Remove Connection');
  await press('Remove Connection');
  expect(screen.queryByText('Remove Connection')).toBeNull();
  expect(bursts()).toHaveLength(0);
});

test("iOS draws Apple's map, and Android with no key a plain one, where Google's would crash", async () => {
  await openApp();
  for (const frame of screen.container.queryAll(
    ({ props }) => props.onLayout && /map/.test(props.testID),
  ))
    await fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });
  await wait();
  expect(screen.container.queryAll(({ type }) => type === 'MapView')).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
  expect(screen.getAllByTestId('pin')).toHaveLength(2);
  await wait(1000);
  expect(screen.container.queryAll(({ props }) => props.tracksViewChanges)).toEqual([]);
});

test('the socket closes in the background and opens again on return', async () => {
  const setActive = jest.spyOn(services.data, 'setActive');
  await openApp('/chats');
  for (const state of ['background', 'active']) await setAppState(state);
  expect(setActive.mock.calls).toEqual([[false], [true]]);
});

test('going back leaves a screen, then a tab', async () => {
  const back = () =>
    Platform.OS === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : router.back();
  const app = await openApp();
  await press(/^Crossings/, 'tab');
  await press(/Lea/, 'link');
  const paths = [app.getPathname()];
  while (paths.length < 3) {
    await act(back);
    paths.push(app.getPathname());
  }
  expect(paths).toEqual(['/people/lea', '/crossings', '/']);
});
