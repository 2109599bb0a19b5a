// expo-location's web version drops a watch's errors and may answer with a fix of any age.
import { SECOND } from '#core/time.ts';
import type * as native from './location';

const FRESH = { enableHighAccuracy: true, maximumAge: 20 * SECOND, timeout: 30 * SECOND };

const ACCESS = { granted: 'precise', denied: 'denied', prompt: 'unasked' } as const;

/** Safari and Firefox still say `prompt` after an answer that lasts for this visit. */
let answered: PermissionState = 'prompt';

function noteFailure({ code, PERMISSION_DENIED }: GeolocationPositionError) {
  answered = code === PERMISSION_DENIED ? 'denied' : 'granted';
}

export const readAccess: typeof native.readAccess = async () => {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return { whileOpen: ACCESS[state === 'prompt' ? answered : state], background: 'unsupported' };
};

export const askWhileOpen: typeof native.askWhileOpen = async () => {
  // Asking means waiting for a new fix, and a watched device that lies still gives none.
  if ((await readAccess()).whileOpen === 'precise') return;
  await new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, FRESH),
  ).then(() => (answered = 'granted'), noteFailure);
};

export const watchFixes: typeof native.watchFixes = (onFix, onFailure) => {
  let found = false;
  const watch = navigator.geolocation.watchPosition(
    ({ coords: { latitude, longitude, accuracy } }) => {
      found = true;
      onFix({ lat: latitude, lng: longitude, accuracy, at: Date.now() });
    },
    (error) => {
      noteFailure(error);
      // Some browsers time out whenever the device stays still.
      if (!found || error.code !== error.TIMEOUT) onFailure();
    },
    FRESH,
  );
  return () => navigator.geolocation.clearWatch(watch);
};

// A browser gives no location to a page that is closed.
const never = () => Promise.resolve(undefined);
export const askBackground: typeof native.askBackground = never;
export const startBackground: typeof native.startBackground = never;
export const stopBackground: typeof native.stopBackground = never;
export const onBackgroundFixes: typeof native.onBackgroundFixes = () => undefined;
