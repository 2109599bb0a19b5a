// Written from expo-notifications' sources and documentation. It has not been compared with a phone.
import { emitter } from '#client/watched.ts';

interface Notification {
  request: { identifier: string; content: { data: object } };
}
interface Handler {
  handleNotification(notification: Notification): Promise<Record<string, boolean>>;
}

const SHOWN = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };

const taps = emitter<[{ notification: Notification }]>();
const tokens = emitter<[{ data: string }]>();

const notificationOf = (data: object): Notification => ({
  request: { identifier: JSON.stringify(data), content: { data } },
});

const fresh = () => ({
  allowed: undefined as boolean | undefined,
  reachesExpo: true,
  nativeToken: 'first' as string | null,
  channels: new Set<string>(),
  shown: [] as Notification[],
  badge: 0,
  handler: null as Handler | null,
  lastTap: null as { notification: Notification } | null,
});

export const tray = {
  ...fresh(),
  reset: () => void Object.assign(tray, fresh()),

  /** A push arrives. With no handler, it shows even over the open app. */
  async receive(data: object): Promise<Record<string, boolean>> {
    const behaviour = (await tray.handler?.handleNotification(notificationOf(data))) ?? SHOWN;
    if (behaviour.shouldShowList) tray.shown.push(notificationOf(data));
    return behaviour;
  },

  tap(data: object) {
    tray.lastTap = { notification: notificationOf(data) };
    taps.emit(tray.lastTap);
  },

  changeToken(data: string) {
    tray.nativeToken = data;
    tokens.emit({ data });
  },
};

const done = (_effect?: unknown) => Promise.resolve();
const permission = () =>
  Promise.resolve({ granted: tray.allowed === true, canAskAgain: tray.allowed !== false });

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: (id: string) => done(tray.channels.add(id)),
  getPermissionsAsync: permission,

  requestPermissionsAsync() {
    if (process.env.EXPO_OS === 'ios' || tray.channels.size > 0) tray.allowed ??= true;
    return permission();
  },

  getExpoPushTokenAsync: ({ projectId }: { projectId?: string }) =>
    projectId && tray.reachesExpo
      ? Promise.resolve({ data: `ExponentPushToken[${tray.nativeToken}]` })
      : Promise.reject(new Error('No token')),
  addPushTokenListener: (listener: () => void) => ({ remove: tokens.subscribe(listener) }),
  setAutoServerRegistrationEnabledAsync: done,
  unregisterForNotificationsAsync: () => done((tray.nativeToken = null)),

  addNotificationResponseReceivedListener: (listener: () => void) => ({
    remove: taps.subscribe(listener),
  }),
  getLastNotificationResponse: () => tray.lastTap,
  clearLastNotificationResponse: () => void (tray.lastTap = null),

  setNotificationHandler: (handler: Handler | null) => void (tray.handler = handler),
  scheduleNotificationAsync: ({ content }: Notification['request']) => tray.receive(content.data),
  getPresentedNotificationsAsync: () => Promise.resolve(tray.shown),
  dismissNotificationAsync: (id: string) =>
    done((tray.shown = tray.shown.filter(({ request }) => request.identifier !== id))),
  dismissAllNotificationsAsync: () => done((tray.shown = [])),
  setBadgeCountAsync: (count: number) => done((tray.badge = count)),
};
