import type { Clients, DataClient } from '#core/clients.ts';
import { createAuth } from './auth.ts';
import { createChannels } from './channels.ts';
import { createChat } from './chat.ts';
import { createCredentials, headersFor } from './credentials.ts';
import { createHttp } from './http.ts';
import type { ClientOptions } from './options.ts';
import { createServerClock } from './server-clock.ts';
import { memoryStore } from './storage.ts';

/** The real clients, for Node, browsers and React Native. `close` ends their socket and timers. */
export function createClients(given: ClientOptions): Clients & { close: () => void } {
  const options = { ...given, baseUrl: given.baseUrl.replace(/\/$/, '') };
  const { baseUrl, storage = memoryStore(), randomBytes } = options;
  const credentials = createCredentials(storage, options);
  const http = createHttp(credentials, createServerClock(storage), options);
  const { call, clock, online } = http;
  const auth = createAuth(http, credentials, storage, options);
  const { subscribe, setActive } = createChannels(http, credentials, options);
  const chat = createChat({ call, subscribe, auth, storage, randomBytes });
  online.subscribe(() => online.get() && chat.flush());

  const data: DataClient = {
    call,
    subscribe,
    now: clock.now,
    online,
    outbox: chat.outbox,
    conversation: chat.conversation,
    photoSource: (url) =>
      url.startsWith('/')
        ? { uri: baseUrl + url, headers: headersFor(credentials.held()) }
        : { uri: url },
    setActive(active) {
      setActive(active);
      if (active) chat.flush();
    },
  };

  return {
    auth,
    data,
    places: {
      async search(q, near, signal) {
        const query = { q, lat: near?.lat, lng: near?.lng };
        return (await call('GET /places', { query, signal })).items;
      },
    },
    close() {
      chat.close();
      setActive(false);
    },
  };
}
