import type { Page, WebSocketRoute } from '@playwright/test';

/** Playwright's own switch leaves sockets open. Call this before the page loads. */
export async function networkSwitch(page: Page) {
  const sockets: WebSocketRoute[] = [];
  let online = true;
  await page.routeWebSocket(/\/api\/ws$/, async (socket) => {
    if (online) sockets.push(socket, socket.connectToServer());
    else await socket.close();
  });
  return async (on: boolean) => {
    online = on;
    await page.context().setOffline(!on);
    if (!on) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  };
}
