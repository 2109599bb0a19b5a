import { MINUTE } from '#core/time.ts';
import { RATES } from '#core/limits.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { openSocket } from '#dev/testing/socket.ts';
import { useWorld } from '#dev/testing/world.ts';

const METRICS_TOKEN = 'only-for-this-test';
const logged = [];
const gate = Promise.withResolvers();
let waiting = 0;

const world = useWorld({
  env: { METRICS_TOKEN, MAX_REQUESTS: '3', LOG_LEVEL: 'debug' },
  logTo: { write: (line) => logged.push(JSON.parse(line)) },
  mount(app) {
    app.get('/slow', () => (waiting++, gate.promise));
  },
});
const get = (path, headers) => fetch(world.url + path, { headers });
const metrics = async () =>
  (await get('/metrics', { authorization: `Bearer ${METRICS_TOKEN}` })).text();

test('metrics open to their token alone', async () => {
  const member = await world.member();
  expect(await metrics()).toContain(
    'proximity_request_seconds_count{method="POST",route="/api/auth/code",status="200"} 1',
  );
  expect((await get('/metrics')).status).toBe(404);
  expect((await member.fetch('/metrics')).status).toBe(404);
});

test('metrics follow sockets, late jobs and the outbox', async () => {
  const { socket } = await openSocket(world.url, await world.member());
  expect(await metrics()).toContain('proximity_sockets 1');
  socket.close();
  await eventually(async () => expect(await metrics()).toContain('proximity_sockets 0'));

  const now = world.clock.now();
  await world.ctx.db.write(async (sql) => {
    await sql
      .insertInto('jobs')
      .values({ name: 'late', dueAt: now - MINUTE, leaseUntil: 0 })
      .execute();
    const mail = {
      to: 'ana@example.org',
      subject: '',
      text: '',
      createdAt: now,
      dueAt: now + MINUTE,
    };
    await sql.insertInto('mailQueue').values(mail).execute();
  });
  expect(await metrics()).toContain('proximity_job_lag_seconds{name="late"} 60');
  expect(await metrics()).toContain('proximity_outbox_depth{queue="mailQueue"} 1');
});

test('the log names a route and not its position, and drops what a driver hangs on an error', async () => {
  await get('/api/places?q=cafe&lat=48.8123&lng=2.3');
  world.ctx.log.error({
    err: Object.assign(new Error('Failed'), { code: '23505', detail: 'lat=48.8123' }),
  });

  await eventually(() =>
    expect(logged).toContainEqual(expect.objectContaining({ route: '/api/places', status: 401 })),
  );
  expect(logged.findLast(({ err }) => err).err).toMatchObject({ message: 'Failed', code: '23505' });
  expect(JSON.stringify(logged)).not.toContain('48.8123');
});

test('past MAX_REQUESTS the answer is a 503 with Retry-After, until there is room', async () => {
  const slow = [get('/slow'), get('/slow'), get('/slow')];
  await eventually(() => expect(waiting).toBe(3));

  const [refused, ready, alive] = await Promise.all(
    ['/api/server', '/readyz', '/healthz'].map((path) => get(path)),
  );
  gate.resolve('done');
  await Promise.all(slow);

  expect([refused.status, ready.status, alive.status]).toEqual([503, 503, 200]);
  expect(refused.headers.get('retry-after')).toBe('2');
  expect(await refused.json()).toMatchObject({ code: 'unavailable' });
  expect((await get('/readyz')).status).toBe(200);
});

describe('with MAX_LAG_MS', () => {
  const lagging = useWorld({ env: { MAX_LAG_MS: '10' } });
  const status = async () => (await fetch(`${lagging.url}/api/server`)).status;

  test('a lagging event loop gives 503s, which end with the lag', async () => {
    const hog = setInterval(() => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 50));
    await eventually(async () => expect(await status()).toBe(503)).finally(() =>
      clearInterval(hog),
    );
    await eventually(async () => expect(await status()).toBe(200));
  });
});

describe.each([
  ['with no proxy', '', 429],
  ['behind a proxy', 'loopback', 200],
])('%s', (_setUp, TRUST_PROXY, forAnotherClient) => {
  const town = useWorld({ env: { TRUST_PROXY }, lifted: { networkLimits: false } });
  let asked = 0;
  async function askForCode(forwardedFor) {
    const { status } = await fetch(`${town.url}/api/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ email: `visitor${++asked}@example.org` }),
    });
    return status;
  }

  test('only the address that a trusted proxy appended counts towards a limit', async () => {
    const forged = () => askForCode(`198.51.100.${asked}, 203.0.113.1`);
    while (asked < RATES.codesPerNetwork.most) expect(await forged()).toBe(200);
    expect(await forged()).toBe(429);
    expect(await askForCode('203.0.113.1, 203.0.113.2')).toBe(forAnotherClient);
  });
});
