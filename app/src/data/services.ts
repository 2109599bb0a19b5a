import type { Clients, KeyValueStore } from '#core/clients.ts';
import type { DemoTab } from './demo-tab';

export interface Services extends Clients {
  storage: KeyValueStore;
  /** With no slash at the end. The server's public pages are under it too. */
  serverUrl: string;
  demo?: DemoTab;
}

/** Filled in by `app/services.ts` before anything else runs, so it works with no screen mounted. */
export const services = {} as Services;

export function provideServices(given: Services) {
  Object.assign(services, given);
}
