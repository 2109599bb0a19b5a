/** What becomes of one request. */
export type Fate = 'delivered' | 'request lost' | 'reply lost';

/** A `fetch` and a `WebSocket` for a client, on a network that fails when it is told to. */
export function flakyLink(fateOf: (request: Request) => Fate = () => 'delivered') {
  const sockets = new Set<WebSocket>();
  const link = {
    down: false,
    sockets,
    fetch: async (input: RequestInfo | URL) => {
      const fate = link.down ? 'request lost' : fateOf(input as Request);
      const response = fate === 'request lost' ? undefined : await fetch(input);
      if (response && fate === 'delivered') return response;
      await response?.body?.cancel();
      // As Expo's fetch words it.
      throw new Error('fetch failed: The network connection was lost.');
    },
    WebSocket: class extends WebSocket {
      constructor(url: string | URL) {
        super(url);
        sockets.add(this);
        this.addEventListener('open', () => link.down && this.close());
        this.addEventListener('close', () => sockets.delete(this));
      }
    },
    dropSockets() {
      for (const socket of sockets) socket.close();
    },
  };
  return link;
}
