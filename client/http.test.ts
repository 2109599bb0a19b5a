import { mock } from 'node:test';
import { HOUR, SECOND } from '#core/time.ts';
import { flakyLink } from '#dev/testing/flaky-link.ts';
import { useWorld } from '#dev/testing/world.ts';
import { createClients } from './index.ts';
import { memoryStore } from './storage.ts';

const world = useWorld();

const clientOn = (fetch, token?) => createClients({ baseUrl: `${world.url}/`, fetch, token }).data;
const answering = (body, init) => jest.fn(() => Promise.resolve(new Response(body, init)));
const codeRequest = { body: { email: 'ann@example.org' } };

test("a read is retried when Expo's fetch fails with its plain Error", async () => {
  const fates = ['request lost', 'reply lost', 'delivered'];
  const { call } = clientOn(flakyLink(() => fates.shift()).fetch);
  expect(await call('GET /server')).toMatchObject({ name: 'Proximity' });
});

test('a POST is never sent twice, and fails as offline until the server answers again', async () => {
  const fates = ['reply lost', 'delivered'];
  const { call, online } = clientOn(flakyLink(() => fates.shift()).fetch);
  const lost = call('POST /auth/code', codeRequest);
  await expect(lost).rejects.toMatchObject({ status: 0, code: 'offline' });
  expect(online.get()).toBe(false);
  await call('GET /server');
  expect(online.get()).toBe(true);
});

test.each([
  ['no answer', () => new Promise(() => undefined)],
  ['half an answer', () => Promise.resolve(new Response(new ReadableStream()))],
])('a call that gets %s times out after 10 s', async (_, stall) => {
  using timers = mock.timers;
  timers.enable({ apis: ['setTimeout'] });
  const { call } = clientOn(() => {
    setImmediate(() => timers.tick(10 * SECOND));
    return stall();
  });
  await expect(call('POST /auth/code', codeRequest)).rejects.toMatchObject({ code: 'timeout' });
});

test('a Retry-After of a day is not waited for', async () => {
  const fetch = jest.fn(globalThis.fetch);
  fetch.mockResolvedValueOnce(
    new Response('', { status: 503, headers: { 'Retry-After': '86400' } }),
  );
  expect(await clientOn(fetch).call('GET /server')).toMatchObject({ name: 'Proximity' });
});

test("a refusal keeps the server's code and fields", async () => {
  const { call } = await world.member();
  const saving = call('PUT /me/profile', { body: { firstName: '' } });
  await expect(saving).rejects.toMatchObject({
    status: 400,
    body: { fields: { firstName: 'required' } },
  });
});

test.each([
  [200, 'offline'],
  [413, 'too_large'],
  [502, 'unavailable'],
])('a web page with status %d in place of the API fails as %s', async (status, code) => {
  const page = answering('<h1>Hotel</h1>', { status, headers: { 'Content-Type': 'text/html' } });
  await expect(clientOn(page).call('POST /auth/code', codeRequest)).rejects.toMatchObject({ code });
});

test('a parameter cannot reach another route', async () => {
  const { call } = await world.member();
  const escaping = call('GET /people/:id', { params: { id: '../me' } });
  await expect(escaping).rejects.toMatchObject({ body: { fields: { id: 'invalid' } } });
});

test("one answer sets the client's time by the server's clock", async () => {
  const { call, now } = clientOn(fetch);
  world.clock.advance(3 * HOUR);
  using timers = mock.timers;
  timers.enable({ apis: ['Date'] });
  await call('GET /server');
  expect(now()).toBe(world.clock.now());
});

test("a start with no network still goes by the server's clock", async () => {
  const options = { baseUrl: world.url, storage: memoryStore() };
  world.clock.advance(3 * HOUR);
  using timers = mock.timers;
  timers.enable({ apis: ['Date'] });
  await createClients(options).data.call('GET /server');

  const { auth, data } = createClients({
    ...options,
    fetch: flakyLink(() => 'request lost').fetch,
  });
  await auth.restore();
  expect(data.now()).toBe(world.clock.now());
});
