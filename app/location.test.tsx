import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { offset } from '#core/geo.ts';
import { PARIS } from '#core/places/paris.ts';
import { HOUR, MINUTE } from '#core/time.ts';
import { openApp, press, sent, setAppState, signIn, wait } from '#dev/local/open-app.ts';
import { gps, locationAt } from '#dev/testing/fake-phone/location.ts';
import { services } from '@/data/services';

const HOME = offset(PARIS, 1000, 0);
const CAFE = offset(PARIS, 3000, 0);

const pings = () => sent('POST /pings').flatMap(({ body }) => body.pings);
const leaveAndReturn = () => setAppState('background').then(() => setAppState('active'));

beforeEach(() => signIn());

async function setUp(lastAnswer) {
  gps.at = HOME;
  await openApp();
  await press('Allow location');
  await press('Allow location');
  await press('This is home');
  expect(
    screen.getByText(/location to record crossings even when the app is closed/),
  ).toBeOnTheScreen();
  expect(gps.dialogs).toEqual(['while using']);
  await press(lastAnswer);
}

test('"always" is asked after home and the disclosure, and starts the task as each system needs', async () => {
  await setUp('Agree and continue');
  expect(gps.dialogs).toEqual(['while using', 'always']);
  expect(gps.task).toEqual({
    accuracy: 3,
    timeInterval: 15_000,
    deferredUpdatesInterval: MINUTE,
    distanceInterval: Platform.OS === 'android' ? 0 : undefined,
    foregroundService: expect.objectContaining({ notificationTitle: 'Recording crossings' }),
  });

  await press('Invisible', 'radio');
  expect(gps.task).toBeNull();
  await press('Discreet', 'radio');
  expect(gps.task).not.toBeNull();

  // As after a reboot.
  gps.task = null;
  await leaveAndReturn();
  expect(gps.task).not.toBeNull();

  expect(await AsyncStorage.getItem('recording')).toContain('home');
  await act(() => services.auth.signOut());
  await wait();
  expect([gps.task, await AsyncStorage.getItem('recording')]).toEqual([null, null]);
});

test('an open app is silent at home, and elsewhere pings each minute though still', async () => {
  await setUp('Only while the app is open');
  await wait(2 * MINUTE);
  expect(screen.getByText('Private zone: nothing is recorded here')).toBeOnTheScreen();
  expect(pings()).toEqual([]);
  expect(sent('GET /map').at(-1).query).toEqual({ lat: 48.87, lng: 2.35 });

  Object.assign(gps, { at: CAFE, remembered: locationAt(PARIS, Date.now() - HOUR) });
  await wait(3 * MINUTE);
  expect(screen.getByText('Crossings record only while the app is open')).toBeOnTheScreen();
  await setAppState('background');
  await wait(3 * MINUTE);
  await setAppState('active');
  expect(pings()).toMatchObject(Array(4).fill({ lat: expect.closeTo(CAFE.lat, 4) }));
  expect(gps.task).toBeNull();
});

test('a refused "always" is not asked for again: the disclosure then leads to Settings', async () => {
  gps.whileOpen = true;
  gps.answer = false;
  await openApp('/settings/location');
  for (const opened of [0, 1]) {
    await press('Record crossings in the background', 'switch');
    await press('Agree and continue');
    expect(Linking.openSettings).toHaveBeenCalledTimes(opened);
    expect(gps.task).toBeNull();
  }
  gps.always = true;
  await leaveAndReturn();
  expect(gps.task).not.toBeNull();
  await press('Pause from: more');
  expect(JSON.parse(await AsyncStorage.getItem('recording')).nightPause).toEqual({
    from: 0,
    to: 6,
  });
});

test('each change made in the system settings stops the task, and the app says why', async () => {
  await setUp('Agree and continue');
  gps.at = CAFE;
  const reasons = {
    always: /only while the app is open/,
    precise: /Crossings need precise location/,
    switchedOn: /switched off on this phone/,
    whileOpen: /denied, so you get no crossings/,
  };
  for (const [setting, reason] of Object.entries(reasons)) {
    gps[setting] = false;
    await leaveAndReturn();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(gps.task).toBeNull();
    gps[setting] = true;
    await leaveAndReturn();
    expect(screen.queryByText(reason)).toBeNull();
    expect(gps.task).not.toBeNull();
  }
});

test('a removed zone lets pings through again', async () => {
  await setUp('Only while the app is open');
  await act(() => router.push('/settings/location'));
  await press('Remove: Home');
  await press('Remove zone');
  await wait(MINUTE);
  expect(pings()).toHaveLength(1);
});

test('Open ends after 3 hours, and a build can leave out "until I switch off"', async () => {
  await openApp();
  await press('Open', 'radio');
  for (const setting of ['on', 'off']) {
    process.env.EXPO_PUBLIC_LASTING_OPEN = setting;
    await press('How long to stay Open');
    expect(screen.queryAllByText('Until I switch off')).toHaveLength(setting === 'on' ? 1 : 0);
    await press('Close');
  }
  expect(screen.getByRole('radio', { name: 'Open' })).toBeChecked();
  jest.setSystemTime(Date.now() + 3 * HOUR);
  await wait(MINUTE);
  expect(screen.getByRole('radio', { name: 'Discreet' })).toBeChecked();
});
