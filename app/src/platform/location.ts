import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Unsubscribe } from '#core/clients.ts';
import type { Fix } from '#core/presence/recording/thinning.ts';
import { MINUTE, SECOND } from '#core/time.ts';

export interface LocationAccess {
  /** `off`: location is switched off for the whole device. */
  whileOpen: 'unasked' | 'denied' | 'off' | 'approximate' | 'precise';
  background: 'unsupported' | 'missing' | 'granted';
}

const TASK = 'background-pings';

const toFix = ({ coords, timestamp }: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy ?? Infinity,
  at: Math.round(timestamp),
});

async function readWhileOpen(): Promise<LocationAccess['whileOpen']> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? 'unasked' : 'denied';
  // Approximate location counts as granted, though it is kilometres off.
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

export const readAccess = async (): Promise<LocationAccess> => ({
  whileOpen: await readWhileOpen(),
  background: (await Location.getBackgroundPermissionsAsync()).granted ? 'granted' : 'missing',
});

export const askWhileOpen = async () => void (await Location.requestForegroundPermissionsAsync());
export const askBackground = async () => void (await Location.requestBackgroundPermissionsAsync());

/** Gives a fresh fix, by the device's clock, and another at each move. */
export function watchFixes(onFix: (fix: Fix) => void, onFailure: () => void): Unsubscribe {
  const watching = Location.watchPositionAsync(
    { accuracy: Location.Accuracy.High, timeInterval: 10 * SECOND, distanceInterval: 0 },
    // The first fix may be the last one that the system remembers, from anywhere.
    (location) => Date.now() - location.timestamp < MINUTE && onFix(toFix(location)),
    onFailure,
  ).catch(onFailure);
  return () => void watching.then((watch) => watch?.remove());
}

/** `notice` is the notification that Android shows for as long as the task runs. */
export const startBackground = (notice: { title: string; body: string }) =>
  Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.Balanced,
    timeInterval: 15 * SECOND,
    deferredUpdatesInterval: MINUTE,
    // Android would wait for 100 m of movement; iOS may suspend an app that sets any distance.
    ...(process.env.EXPO_OS === 'android' && { distanceInterval: 0 }),
    // Without the service, Android gives a few fixes an hour.
    foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
  });

export async function stopBackground() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK))
    await Location.stopLocationUpdatesAsync(TASK);
}

/** `take` answers whether the task should go on. */
export function onBackgroundFixes(take: (fixes: Fix[]) => Promise<boolean>) {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
    const { granted } = await Location.getBackgroundPermissionsAsync();
    // iOS may pass an error and no data.
    if (!granted || !(await take(data?.locations?.map(toFix) ?? []))) await stopBackground();
  });
}
