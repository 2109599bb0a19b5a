import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { checkExpoPush, createPacer } from './expo-push.ts';
import { createPushSender } from './push.ts';

let requests, answer, detour;

const ticketFor = ({ to }) => {
  const [, error] = /\[(\w+Error|Device\w+|Message\w+)\]/.exec(to) ?? [];
  return error
    ? { status: 'error', message: `"${to}" failed`, details: { error } }
    : { status: 'ok', id: `ticket of ${to}` };
};

const service = createServer(async (request, response) => {
  const sent = await buffer(request);
  const body = JSON.parse(request.headers['content-encoding'] === 'gzip' ? gunzipSync(sent) : sent);
  requests.push({ path: request.url, authorization: request.headers.authorization, body });
  const reply = answer(body, request);
  if (reply) response.writeHead(reply.status ?? 200).end(JSON.stringify(reply.json));
});

beforeAll(async () => {
  await once(service.listen(0, '127.0.0.1'), 'listening');
  // The SDK fixed its address when it was first imported, so its requests are sent here instead.
  const [origin, send] = [`http://127.0.0.1:${service.address().port}`, fetch];
  detour = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) => send(origin + new URL(url).pathname, init));
});
beforeEach(() => {
  requests = [];
  answer = (messages) => ({ json: { data: messages.map(ticketFor) } });
});
afterAll(() => {
  service.close().closeAllConnections();
  detour.mockRestore();
});

const sender = (options = {}) =>
  createPushSender({ secret: 's'.repeat(32), contact: 'mailto:town@example.org', ...options });
const push = (name) => ({
  to: `ExponentPushToken[${name}]`,
  title: 'Coffee by the canal',
  body: 'This Moment was cancelled.',
  data: { kind: 'moment_cancelled', id: 'm1' },
  badge: 2,
  ttlSeconds: 3600,
});

test('a push asks for high priority, a sound, its channel and a bounded life', async () => {
  await sender({ expoAccessToken: 'key' }).send([push('a')]);
  expect(requests).toMatchObject([
    {
      path: '/--/api/v2/push/send',
      authorization: 'Bearer key',
      body: [{ priority: 'high', sound: 'default', channelId: 'changes', ttl: 3600, badge: 2 }],
    },
  ]);
});

test('pushes go 100 a request, and each gets its own ticket back', async () => {
  const pushes = Array.from({ length: 250 }, (_, index) => push(index));
  const deliveries = await sender().send(pushes);
  expect(requests.map(({ body }) => body.length).sort((a, b) => b - a)).toEqual([100, 100, 50]);
  expect(deliveries).toEqual(
    pushes.map(({ to }) => ({ status: 'sent', ticket: `ticket of ${to}` })),
  );
});

test('chunks are paced to 600 pushes a second, and an idle sender does not wait', () => {
  const waitFor = createPacer();
  const waits = Array.from({ length: 7 }, () => Math.round(waitFor(100, 5000)));
  expect(waits).toEqual([0, 167, 333, 500, 667, 833, 1000]);
  expect(waitFor(100, 7000)).toBe(0);
});

test('one bad push in a chunk does not spoil the others, and no cause holds a token', async () => {
  const names = ['DeviceNotRegistered', 'fine', 'MessageRateExceeded', 'MessageTooBig'];
  const deliveries = await sender().send([{ ...push(''), to: 'nonsense' }, ...names.map(push)]);
  expect(deliveries).toEqual([
    { status: 'invalid' },
    { status: 'invalid' },
    { status: 'sent', ticket: expect.any(String) },
    { status: 'retry', cause: 'MessageRateExceeded' },
    { status: 'failed', cause: 'MessageTooBig' },
  ]);
});

test.each([
  ['a 503', 'retry', () => ({ status: 503, json: 'down' })],
  ['a dropped connection', 'retry', (_, request) => void request.socket.destroy()],
  [
    'a refused key',
    'failed',
    () => ({ status: 401, json: { errors: [{ code: 'UNAUTHORIZED' }] } }),
  ],
])('%s is reported as %s', async (_, status, behaviour) => {
  answer = behaviour;
  expect(await sender().send([push('a'), push('b')])).toMatchObject([{ status }, { status }]);
});

test('a service that never answers is given up on, to be tried again', async () => {
  answer = () => undefined;
  expect(await sender({ timeoutMs: 50 }).send([push('a')])).toMatchObject([{ status: 'retry' }]);
});

test('receipts name the tickets whose device is gone', async () => {
  const error = (name) => ({ status: 'error', details: { error: name } });
  const data = { a: { status: 'ok' }, b: error('DeviceNotRegistered'), c: error('ProviderError') };
  answer = () => ({ json: { data } });
  expect(await sender().invalidTickets(['a', 'b', 'c', 'not ready'])).toEqual(['b']);
  expect(requests.map(({ path }) => path)).toContain('/--/api/v2/push/getReceipts');
});

test("the check gives the service's own words for a refused key", async () => {
  answer = () => ({ status: 401, json: { errors: [{ message: 'The bearer token is invalid.' }] } });
  await expect(checkExpoPush('wrong')).rejects.toThrow('The bearer token is invalid.');
});
