import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { routes } from '#core/contract/routes.ts';
import { LIMITS } from '#core/limits.ts';
import { useWorld } from '#dev/testing/world.ts';
import { html } from './html.ts';

const world = useWorld();

test('every route of the contract has a handler and is in the OpenAPI reference', async () => {
  const { paths } = await (await fetch(`${world.url}/api/openapi.json`)).json();
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.slice(4).replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(described.sort()).toEqual(Object.keys(routes).sort());
});

test.each([
  ['broken JSON', '{"firstName":', 'application/json', 400, 'invalid'],
  ['a poisoned prototype', '{"__proto__":{}}', 'application/json', 400, 'invalid'],
  ['a form', 'firstName=Ada', 'application/x-www-form-urlencoded', 415, 'unsupported_type'],
  [
    'a body past the limit',
    `"${'x'.repeat(LIMITS.jsonBytes)}"`,
    'application/json',
    413,
    'too_large',
  ],
])('%s gets a code and a message', async (_name, body, type, status, code) => {
  const member = await world.member({ onboarded: false });
  const answer = await member.fetch('/api/me/profile', {
    method: 'PUT',
    body,
    headers: { 'content-type': type },
  });
  expect([answer.status, await answer.json()]).toMatchObject([
    status,
    { code, message: expect.any(String) },
  ]);
});

test.each([
  ['is too large', 413, async () => (await world.member({ onboarded: false })).token],
  ['has an ended sign-in', 401, () => 'ended'],
])('an upload that %s gets its %i, also if it is written whole first', async (_, status, token) => {
  const bytes = LIMITS.photo.bytes + 1;
  const head = [
    'POST /api/me/photos HTTP/1.0',
    `authorization: Bearer ${await token()}`,
    'content-type: image/jpeg',
    `content-length: ${bytes}\r\n\r\n`,
  ];
  const socket = connect(new URL(world.url).port, '127.0.0.1');
  const write = promisify(socket.write.bind(socket));
  const [answer] = await Promise.all([
    text(socket.iterator({ destroyOnReturn: false })),
    write(head.join('\r\n')),
    write(Buffer.alloc(bytes)),
  ]);
  expect(answer).toContain(`HTTP/1.1 ${status}`);
});

test('a request that names JSON but has nothing to say is served', async () => {
  const member = await world.member({ onboarded: false });
  const answer = await member.fetch('/api/auth/session', {
    method: 'DELETE',
    headers: { 'content-type': 'application/json' },
  });
  expect(answer.status).toBe(204);
});

test('an empty query value is one left out, and an instant may have no seconds', async () => {
  const member = await world.member();
  expect((await member.fetch('/api/moments?lat=1&lng=1&activity=&day=')).status).toBe(200);
  expect((await member.fetch('/api/moments?lat=&lng=1')).status).toBe(400);
  const body = { mode: 'open', until: '2027-03-01T12:00+02:00' };
  expect((await member.call('PUT /me/visibility', { body })).openUntil).toBe(
    '2027-03-01T10:00:00.000Z',
  );
});

test('a cursor that the server did not make is refused', async () => {
  const member = await world.member();
  await expect(
    member.call('GET /blocks', { query: { cursor: 'A'.repeat(48) } }),
  ).rejects.toMatchObject({
    body: { fields: { cursor: 'invalid' } },
  });
});

test('a value stays text in a page, however templates are nested', () => {
  // prettier-ignore
  const { markup } = html`<p title="${'"x'}">${[html`<b>${'<i>'}</b>`, '&', null]}</p>`;
  expect(markup).toBe('<p title="&quot;x"><b>&lt;i&gt;</b>&amp;</p>');
});
