import { createClients } from '#client/index.ts';
import type { Clients } from '#core/clients.ts';
import { KEPT_KEY } from '@/data/kept';
import { provideServices } from '@/data/services';
import { host } from '@/platform/host';

const { baseUrl, demo, ...device } = host;

function chooseClients(): Clients {
  // Metro drops this branch, and all that it requires, from a release.
  if (__DEV__ && process.env.EXPO_PUBLIC_SERVICES === 'local') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const local = require('#dev/local/index.ts') as typeof import('#dev/local/index.ts');
    return local.createLocalClients(device.storage);
  }
  if (!baseUrl) throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of your server.');
  const network = demo && { fetch: demo.fetch, WebSocket: demo.WebSocket };
  return createClients({ ...device, ...network, baseUrl, draftKeys: [KEPT_KEY] });
}

provideServices({
  ...chooseClients(),
  storage: device.storage,
  serverUrl: (baseUrl ?? '').replace(/\/$/, ''),
  demo,
});
