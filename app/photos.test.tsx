import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Picker from 'expo-image-picker';
import { ApiError } from '#core/api-error.ts';
import { logged, openApp, press, sent, signIn, wait } from '#dev/local/open-app.ts';
import { gps } from '#dev/testing/fake-phone/location.ts';
import { services } from '@/data/services';

jest.mock('expo-image-picker', () => ({
  CameraType: {},
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: async () => ({ assets: [{ uri: 'selfie.jpg' }] }),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'a.heic' }, { uri: 'b.heic' }] }),
}));
// A fake file's bytes say how it was made.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri, { maxWidth }) => ({
      release() {},
      renderAsync: async () => ({
        release() {},
        saveAsync: async ({ format }) => ({ uri: `${uri} as ${format} of ${maxWidth}` }),
      }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => new Uint8Array(Buffer.from(uri)), delete() {} })),
}));

const uploads = () => sent('POST /me/photos').map(({ file }) => `${Buffer.from(file.bytes)}`);
const photoIds = async () => (await services.data.call('GET /me')).photos.map(({ id }) => id);

test('a newcomer signs in, takes a photo, allows location and reaches the map', async () => {
  const app = await openApp();
  await fireEvent.changeText(screen.getByLabelText('E-mail address'), 'new@example.org');
  await press('Get a code');
  await fireEvent.changeText(screen.getByLabelText('Code'), logged().at(-1).slice(-8));
  await wait();
  await fireEvent.changeText(screen.getByLabelText('First name'), 'Noor');
  await press(/Birth date/);
  for (const wheel of screen.container.queryAll(({ type }) => type === 'DateTimePicker'))
    await fireEvent(wheel, 'valueChange', {}, new Date(1990, 3, 23));
  await press(/I accept/, 'checkbox');
  const taps = [
    'Continue',
    'Take a photo',
    'Continue',
    'Continue',
    'Allow location',
    'This is home',
  ];
  for (const name of [...taps, 'Agree and continue', 'Open the map']) await press(name);
  expect([app.getPathname(), uploads()]).toEqual(['/', ['selfie.jpg as jpeg of 1600']]);
  expect(gps.task).not.toBeNull();
});

test('HEIC photos go as reduced JPEGs with progress, outlast a lost network, and can be moved and removed', async () => {
  await signIn();
  await openApp('/settings/profile');
  const network = Promise.withResolvers();
  services.data.call.mockImplementationOnce((_, { file }) => {
    file.onProgress(0.4);
    return network.promise;
  });
  await press('Add a photo');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  await act(() => network.reject(new ApiError(0, { code: 'offline', message: '' })));
  await press('Try again');
  expect(uploads().slice(1)).toEqual(['a.heic as jpeg of 1600', 'b.heic as jpeg of 1600']);

  for (const name of [
    'Photo 3 of 3',
    'Make it my main photo',
    'Photo 2 of 3',
    'Remove',
    'Remove photo',
  ])
    await press(name);
  expect(await photoIds()).toEqual(['photo-1', 'photo-0']);
});

test('a refused camera says so', async () => {
  Picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await signIn();
  await openApp('/settings/profile');
  await press('Take a photo');
  expect(screen.getByText('Proximity isn’t allowed to use the camera.')).toBeOnTheScreen();
});
