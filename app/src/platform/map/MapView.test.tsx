import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Platform, View } from 'react-native';
import { MapView } from './MapView';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

const camera = { centre: { lat: 48.8566, lng: 2.3522 }, zoom: 14 };

async function show({ hasGoogleMapsKey, href }) {
  Constants.expoConfig.extra.hasGoogleMapsKey = hasGoogleMapsKey;
  const heard = { onMove: jest.fn(), onPress: jest.fn() };
  const marker = {
    id: 'a',
    point: camera.centre,
    label: 'Coffee',
    testID: 'pin',
    view: <View />,
    href,
    onPress: heard.onPress,
  };
  await render(<MapView label="Map" camera={camera} onMove={heard.onMove} markers={[marker]} />);
  await fireEvent(screen.getByTestId(/-map$/), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  return heard;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('with no key, Android mounts no native map, and its markers still work', async () => {
  const { onPress } = await show({ hasGoogleMapsKey: false });
  expect(screen.getByLabelText('Map').type).toBe(Platform.OS === 'android' ? 'View' : 'MapView');
  await fireEvent.press(screen.getByTestId('pin'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a double tap on a native marker opens its screen once', async () => {
  await show({ hasGoogleMapsKey: true, href: '/moments/coffee' });
  await fireEvent.press(screen.getByTestId('pin'));
  await fireEvent.press(screen.getByTestId('pin'));
  expect(router.push.mock.calls).toEqual([['/moments/coffee']]);
});

test('a marker stops tracking its view once it is drawn', async () => {
  await show({ hasGoogleMapsKey: true });
  expect(screen.getByTestId('pin').props.tracksViewChanges).toBe(true);
  await act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByTestId('pin').props.tracksViewChanges).toBe(false);
});

test('the native map reports a move by the member, and not its own first region', async () => {
  const { onMove } = await show({ hasGoogleMapsKey: true });
  const map = screen.getByLabelText('Map');
  const region = map.props.initialRegion;
  await fireEvent(map, 'mapReady');
  await fireEvent(map, 'regionChangeComplete', region);
  await fireEvent(map, 'regionChangeComplete', {
    ...region,
    longitudeDelta: region.longitudeDelta / 2,
  });
  expect(onMove.mock.calls).toEqual([[{ centre: camera.centre, zoom: expect.closeTo(15) }]]);
});
