// Written from expo-location's sources and documentation. It has not been compared with a phone.
import type { Point } from '#core/geo.ts';
import { PARIS } from '#core/places/paris.ts';

type Location = ReturnType<typeof locationAt>;
type Task = (event: {
  data: { locations: Location[] } | null;
  error: object | null;
}) => Promise<void>;

export const locationAt = ({ lat, lng }: Point, timestamp = Date.now(), accuracy = 10) => ({
  coords: { latitude: lat, longitude: lng, accuracy },
  timestamp,
});

const fresh = () => ({
  at: PARIS,
  switchedOn: true,
  precise: true,
  /** What the member taps in the next dialog. */
  answer: true,
  whileOpen: undefined as boolean | undefined,
  always: false,
  dialogs: [] as string[],
  inBackground: false,
  /** The options of the background task, while it runs. */
  task: null as object | null,
  /** The first thing that a new watch reports, as iOS does. */
  remembered: null as Location | null,
});

export const gps = {
  ...fresh(),
  runTask: undefined as Task | undefined,
  reset: () => void Object.assign(gps, fresh()),
};

const whileOpen = () =>
  Promise.resolve({
    granted: gps.whileOpen === true,
    canAskAgain: gps.whileOpen !== false,
    ...(process.env.EXPO_OS === 'ios'
      ? { ios: { accuracy: gps.precise ? 'full' : 'reduced' } }
      : { android: { accuracy: gps.precise ? 'fine' : 'coarse' } }),
  });
const always = () => Promise.resolve({ granted: gps.always, canAskAgain: true });

export const expoLocation = {
  Accuracy: { Balanced: 3, High: 4 },
  hasServicesEnabledAsync: () => Promise.resolve(gps.switchedOn),
  getForegroundPermissionsAsync: whileOpen,
  getBackgroundPermissionsAsync: always,

  requestForegroundPermissionsAsync() {
    if (gps.whileOpen === undefined) gps.dialogs.push('while using');
    gps.whileOpen ??= gps.answer;
    return whileOpen();
  },

  /** The dialog shows once, and only after the foreground one. */
  requestBackgroundPermissionsAsync() {
    if (gps.whileOpen && !gps.dialogs.includes('always')) {
      gps.dialogs.push('always');
      gps.always = gps.answer;
    }
    return always();
  },

  /** The phone lies still, so a watch reports once. */
  watchPositionAsync(_: object, report: (location: Location) => void) {
    return Promise.resolve().then(() => {
      if (gps.remembered) report(gps.remembered);
      report(locationAt(gps.at, Date.now(), gps.precise ? 10 : 3000));
      return { remove() {} };
    });
  },

  startLocationUpdatesAsync(_: string, options: object) {
    if (gps.inBackground)
      return Promise.reject(new Error('A service cannot start in the background'));
    gps.task = options;
    return Promise.resolve();
  },
  hasStartedLocationUpdatesAsync: () => Promise.resolve(gps.task !== null),
  stopLocationUpdatesAsync: () => Promise.resolve(void (gps.task = null)),
};

export const taskManager = { defineTask: (_: string, task: Task) => void (gps.runTask = task) };
