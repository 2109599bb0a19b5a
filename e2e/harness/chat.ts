import type { Page, WebSocketRoute } from '@playwright/test';
import { button } from './locators.ts';

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export const message = (page: Page, text: string | RegExp) =>
  page.getByTestId('message').filter({ hasText: text, visible: true });

export async function say(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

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
