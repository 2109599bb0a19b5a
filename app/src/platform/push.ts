import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import type { Unsubscribe } from '#core/clients.ts';
import { notificationPath } from '#core/notifications/path.ts';

export type PushPermission = 'unsupported' | 'unasked' | 'denied' | 'granted';

export interface PushSetup {
  /** Android's notification channels, named in the member's language. */
  channels: { id: string; name: string }[];
  webPushKey: string | null;
}

const { eas } = (Constants.expoConfig?.extra ?? {}) as { eas?: { projectId?: string } };
const projectId = eas?.projectId;

const pathOf = ({ request }: Notifications.Notification) =>
  notificationPath(request.content.data ?? {});

export async function readPermission({ channels }: PushSetup): Promise<PushPermission> {
  if (!projectId || isRunningInExpoGo()) return 'unsupported';
  // Android 13 shows no prompt until a channel exists.
  if (process.env.EXPO_OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    for (const { id, name } of channels)
      await Notifications.setNotificationChannelAsync(id, { name, importance });
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

export const askPermission = async () => void (await Notifications.requestPermissionsAsync());

/** Gives this device's token now and whenever it changes. Without a network there is none. */
export function followToken(_: PushSetup, onToken: (token: string) => unknown): Unsubscribe {
  // Asking for the native token again from its own listener would loop.
  const report = (devicePushToken?: Notifications.DevicePushToken) =>
    void Notifications.getExpoPushTokenAsync({ projectId, devicePushToken }).then(
      ({ data }) => onToken(data),
      () => undefined,
    );
  report();
  const changes = Notifications.addPushTokenListener(report);
  return () => changes.remove();
}

/** Hears taps, beginning with one that launched the app before anything could listen. */
export function followTaps(open: (path: string) => void): Unsubscribe {
  function follow(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(pathOf(response.notification));
  }
  follow(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(follow);
  return () => taps.remove();
}

/** The member is looking at this screen: what led to it goes, and what comes for it is muted. */
export async function muteScreen(path: string) {
  Notifications.setNotificationHandler({
    handleNotification(notification) {
      const elsewhere = pathOf(notification) !== path;
      return Promise.resolve({
        // The open app has its own banner and keeps its own badge.
        shouldShowBanner: false,
        shouldSetBadge: false,
        shouldShowList: elsewhere,
        shouldPlaySound: elsewhere,
      });
    },
  });
  for (const shown of await Notifications.getPresentedNotificationsAsync())
    if (pathOf(shown) === path)
      await Notifications.dismissNotificationAsync(shown.request.identifier);
}

export const setBadge = async (count: number) =>
  void (await Notifications.setBadgeCountAsync(count));

/** Unregistering stops pushes even while the server has yet to hear of the sign-out. */
export async function forgetPushes() {
  Notifications.setNotificationHandler(null);
  Notifications.clearLastNotificationResponse();
  await Promise.allSettled([
    Notifications.dismissAllNotificationsAsync(),
    setBadge(0),
    Notifications.setAutoServerRegistrationEnabledAsync(false),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}
