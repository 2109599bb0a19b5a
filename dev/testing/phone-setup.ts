/// <reference types="jest" />
// Stands in for native code: the libraries' own mocks where they have one, else `fake-phone/`.

type Module = Record<string, unknown>;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<Module>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<Module>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<Module>('react-native-safe-area-context/jest/mock').default,
);
jest.requireActual('@shopify/flash-list/jestSetup');

jest.mock(
  'expo-location',
  () => jest.requireActual<Module>('./fake-phone/location.ts').expoLocation,
);
jest.mock(
  'expo-task-manager',
  () => jest.requireActual<Module>('./fake-phone/location.ts').taskManager,
);
jest.mock(
  'expo-notifications',
  () => jest.requireActual<Module>('./fake-phone/tray.ts').expoNotifications,
);
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-crypto', () => ({
  getRandomBytes: (count: number) => crypto.getRandomValues(new Uint8Array(count)),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
  Polygon: 'Polygon',
}));
