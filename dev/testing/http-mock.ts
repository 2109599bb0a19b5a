import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

type Request = Pick<IncomingMessage, 'method' | 'url' | 'headers'> & { body: string };
type Answer = (request: Request) => [status: number, body: object | string];

/** Stands in for an outside service, on loopback. Set `answer` to change what it says. */
export async function startHttpMock(answer: Answer) {
  const server = createServer((incoming, response) => {
    const { method, url, headers } = incoming;
    buffer(incoming).then(
      (bytes) => {
        const body = String(headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
        mock.requests.push({ method, url, headers, body });
        const [status, reply] = mock.answer({ method, url, headers, body });
        response.writeHead(status).end(typeof reply === 'string' ? reply : JSON.stringify(reply));
      },
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mock = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [] as Request[],
    answer,
    [Symbol.dispose]: () => server.close().closeAllConnections(),
  };
  return mock;
}

/** Expo's push service when all is well: a ticket for each push, and no bad receipt. */
export const expoAccepts: Answer = ({ url, body }) => {
  if (!url?.endsWith('/send')) return [200, { data: {} }];
  const pushes = JSON.parse(body) as unknown[];
  return [200, { data: pushes.map(() => ({ status: 'ok', id: crypto.randomUUID() })) }];
};
