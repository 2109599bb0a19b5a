import { createClients } from '#client/index.ts';
import { memoryStore } from '#client/storage.ts';
import { distance, offset } from '#core/geo.ts';
import { DAY, HOUR } from '#core/time.ts';
import { startTestDemo } from '#dev/testing/demo.ts';
import { signUp } from '#dev/testing/members.ts';
import { PARIS } from '#dev/testing/world.ts';

let demo;
beforeAll(async () => {
  demo = await startTestDemo({ empty: true, env: { TRUST_PROXY: 'loopback' } });
});
afterAll(() => demo.close());

const request = (path, body, headers) =>
  fetch(`${demo.url}/api/dev/${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
const ask = async (path, body) => (await request(path, body)).json();

const member = (options) =>
  signUp({ url: demo.url, codeSentTo: async (to) => (await ask('code', { to })).code }, options);

async function ping({ call }, point, more) {
  const pings = [{ ...point, recordedAt: (await ask('clock')).now, ...more }];
  return call('POST /pings', { body: { pings } });
}

test('a sign-in code reaches the terminal, the outbox and the screen, however the address was typed', async () => {
  const { auth } = createClients({ baseUrl: demo.url });
  await auth.requestCode({ email: ' Ana@Example.org ' });
  await auth.requestCode({ phone: '06 12 34 56 78', region: 'FR' });

  const { mail, sms } = await ask('outbox');
  const [mailed, texted] = [mail, sms].map((sent) => /\d{8}/.exec(sent.at(-1).text)[0]);
  expect(demo.printed).toContain(`Sign-in code for ana@example.org: ${mailed}`);
  expect(await ask('code', { to: ' Ana@Example.org ' })).toEqual({ code: mailed });
  expect(await ask('code', { to: '06 12 34 56 78' })).toEqual({ code: texted });
});

test.each([5, 3 * 24 * 60])(
  'a skip of %i minutes answers once the crossing is counted',
  async (advanceMinutes) => {
    const [ana, ben] = [await member(), await member()];
    const place = offset(PARIS, 1000 + advanceMinutes, 0);
    await ping(ana, place);
    await ping(ben, offset(place, 30, 0));
    await ask('clock', { advanceMinutes });
    expect((await ana.call('GET /crossings')).items).toMatchObject([
      { count: 1, person: { id: ben.id } },
    ]);
  },
);

test('only a simulated position is exempt from the limits on pings', async () => {
  const ana = await member();
  await ping(ana, PARIS);
  expect(await ping(ana, offset(PARIS, 90_000, 0))).toMatchObject({ refused: 1 });
  expect(await ping(ana, offset(PARIS, 90_000, 0), { simulated: true })).toMatchObject({
    accepted: 1,
  });
});

test('a new member is onboarded, signed in and 30 m away', async () => {
  const made = await ask('members', { beside: PARIS, moderator: true });
  const storage = memoryStore();
  for (const [key, value] of Object.entries(made.storage)) await storage.setItem(key, value);
  const me = await createClients({ baseUrl: demo.url, storage }).data.call('GET /me');
  expect(me).toMatchObject({ onboarded: true, moderator: true, visibility: 'discreet' });
  expect(distance(made.position, PARIS)).toBeCloseTo(30, 1);
});

test('another machine needs the key', async () => {
  const elsewhere = { 'x-forwarded-for': '192.0.2.7' };
  const status = async (path, key = '') =>
    (await request(path, undefined, { ...elsewhere, 'x-demo-key': key })).status;
  expect(await status('outbox')).toBe(403);
  expect(await status('outbox', 'guess')).toBe(403);
  expect(await status('outbox', demo.key)).toBe(200);
  expect(await status(`outbox?key=${demo.key}`)).toBe(200);
});

test('the clock never runs backwards, even across a restart', async () => {
  expect((await request('clock', { advanceMinutes: -5 })).status).toBe(400);
  const before = Date.parse((await ask('clock', { advanceMinutes: 48 * 60 })).now);
  expect(before).toBeGreaterThan(Date.now() + DAY);
  await demo.restart();
  const after = Date.parse((await ask('clock')).now);
  expect(after).toBeGreaterThanOrEqual(before);
  expect(after).toBeLessThan(before + HOUR);
});
