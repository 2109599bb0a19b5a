// The service worker's part in Web Push. `scripts/web-app/finish.ts` writes the rest.

const openWindows = () => self.clients.matchAll({ type: 'window' });

async function show({ title, body, badge, path }) {
  await self.registration.showNotification(title, {
    body,
    tag: path,
    renotify: true,
    icon: '/icons/192.png',
    badge: '/icons/badge.png',
  });
  await self.navigator.setAppBadge?.(badge);
  // An app in front has its own banner. Safari ends a subscription whose pushes show nothing, so
  // the notification is shown all the same, and then closed.
  if ((await openWindows()).some(({ focused }) => focused))
    for (const shown of await self.registration.getNotifications({ tag: path })) shown.close();
}

async function openScreen(path) {
  const [app] = await openWindows();
  if (!app) return self.clients.openWindow(path);
  app.postMessage({ open: path });
  return app.focus();
}

self.addEventListener('push', (event) => event.waitUntil(show(event.data.json())));

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.tag));
});
