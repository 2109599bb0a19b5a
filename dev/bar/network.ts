import { callDemo } from './dev-api.ts';
import { guide } from './guide.ts';
import { tabValue } from './tab-value.ts';

/** False while the bar has cut this tab off. */
export const online = tabValue('online', true);

export const tabFetch: typeof fetch = async (input, init) => {
  if (!online.get()) throw new TypeError('Failed to fetch');
  const response = await fetch(input, init);
  if (response.url.endsWith('/api/pings')) {
    // A visitor should not have to wait five minutes for a crossing. If this fails, they do.
    callDemo('jobs', {}).then(
      () => guide('ping'),
      () => undefined,
    );
  }
  return response;
};

export class TabSocket extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    const closeWhenCut = () => {
      if (!online.get() && this.readyState === WebSocket.OPEN) this.close();
    };
    this.addEventListener('open', (event) => {
      if (!online.get()) event.stopImmediatePropagation();
      closeWhenCut();
    });
    this.addEventListener('close', online.subscribe(closeWhenCut));
  }
}
