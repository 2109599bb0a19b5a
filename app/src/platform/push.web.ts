import type * as native from './push';

/** A page served without HTTPS has no worker, and few browsers have a badge. */
const browser = navigator as Partial<Navigator>;

const shownNotifications = async (tag?: string) => {
  const worker = await browser.serviceWorker?.getRegistration();
  return worker && 'Notification' in window ? worker.getNotifications({ tag }) : [];
};

const PERMISSIONS = { default: 'unasked', denied: 'denied', granted: 'granted' } as const;

// An iPhone has push only for an app on its Home Screen.
export const readPermission: typeof native.readPermission = ({ webPushKey }) =>
  Promise.resolve(
    webPushKey && browser.serviceWorker && 'PushManager' in window
      ? PERMISSIONS[Notification.permission]
      : 'unsupported',
  );

export const askPermission: typeof native.askPermission = async () =>
  void (await Notification.requestPermission());

async function subscribe(applicationServerKey: string | null) {
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { userVisibleOnly: true, applicationServerKey };
  return pushManager.subscribe(options).catch(async (error: unknown) => {
    // The browser holds a subscription made with the server's former key.
    if (!(error instanceof DOMException && error.name === 'InvalidStateError')) throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  });
}

export const followToken: typeof native.followToken = ({ webPushKey }, onToken) => {
  subscribe(webPushKey).then(
    (subscription) => onToken(JSON.stringify(subscription)),
    () => undefined,
  );
  return () => undefined;
};

export const followTaps: typeof native.followTaps = (open) => {
  const follow = ({ data }: MessageEvent<{ open?: string }>) => data.open && open(data.open);
  browser.serviceWorker?.addEventListener('message', follow);
  return () => browser.serviceWorker?.removeEventListener('message', follow);
};

export const muteScreen: typeof native.muteScreen = async (path) => {
  for (const shown of await shownNotifications(path)) shown.close();
};

export const setBadge: typeof native.setBadge = async (count) =>
  void (await browser.setAppBadge?.(count).catch(() => undefined));

export const forgetPushes: typeof native.forgetPushes = async () => {
  for (const shown of await shownNotifications()) shown.close();
  await setBadge(0);
  const worker = await browser.serviceWorker?.getRegistration();
  if (worker && 'PushManager' in window)
    await (await worker.pushManager.getSubscription())?.unsubscribe();
};
