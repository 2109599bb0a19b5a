import { createClients } from '#client/index.ts';
import { offset } from '#core/geo.ts';
import { HOUR } from '#core/time.ts';
import { host, join, ping, said, say } from '#dev/testing/acts.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { startMachine } from '#dev/testing/machine.ts';
import { openSocket } from '#dev/testing/socket.ts';
import { PARIS } from '#dev/testing/world.ts';

// The acceptance checks, by their numbers. Ana is always on node A, and Ben on node B.
let machine, a, b, nodes, ana, ben;

beforeAll(async () => {
  machine = await startMachine({
    postgres: process.env.TEST_DATABASE_URL,
    env: { SECRET: 's'.repeat(32) },
  });
  nodes = [a, b] = await Promise.all([machine.demo(), machine.demo()]);
});
beforeEach(async () => {
  ana = await a.member({ firstName: 'Ana', interests: ['cooking'], visibility: 'open' });
  ben = await b.member({ firstName: 'Ben', visibility: 'open' });
});
afterAll(() => machine[Symbol.asyncDispose]());

const on = (member, route, { id }, body) => member.call(route, { params: { id }, body });
const items = async (member, route, query) => (await member.call(route, { query })).items;
const map = (member) => member.call('GET /map', { query: PARIS });
const ids = (list) => list.map(({ id }) => id);
const hostSoon = async (member, more) => host(member, (await b.now()) + HOUR, more);

async function advance(minutes) {
  for (const node of nodes) await node.advance(minutes);
}

async function passEachOther() {
  await advance(180);
  await ping(ana, await b.now());
  await ping(ben, await b.now(), offset(PARIS, 30, 0));
  await advance(5);
}

async function cross(count = 1) {
  await passEachOther();
  await eventually(async () =>
    expect(await items(ben, 'GET /crossings')).toMatchObject([{ count }]),
  );
}

async function connect() {
  await cross();
  await on(ana, 'POST /people/:id/unlock', ben);
  await on(ben, 'POST /people/:id/unlock', ana);
  const { threadId } = await on(ben, 'GET /people/:id', ana);
  const socket = await openSocket(b.url, ben);
  await socket.subscribe(`thread:${threadId}`);
  return { threadId, heard: () => socket.messages().map(({ body }) => body) };
}

test('1. someone of 17 is refused', async () => {
  const { call } = await b.member({ onboarded: false });
  const birthDate = `${new Date(await b.now()).getUTCFullYear() - 17}-01-01`;
  const body = { firstName: 'Tim', birthDate, bio: '', interests: [] };
  await expect(call('PUT /me/profile', { body })).rejects.toThrow('18');
});

test('2 and 3. a first crossing shows a blurred photo, and a third the name', async () => {
  await cross();
  expect(await items(ana, 'GET /crossings')).toMatchObject([
    { count: 1, person: { photos: [{ blurred: true }] } },
  ]);
  await cross(2);
  await cross(3);
  expect(await on(ben, 'GET /people/:id', ana)).toMatchObject({
    firstName: 'Ana',
    interests: ['cooking'],
    photos: [{ blurred: false }],
  });
});

test('4. an Invisible member makes no crossing and is off the map', async () => {
  await cross();
  expect(ids((await map(ben)).people)).toContain(ana.id);
  await ana.call('PUT /me/visibility', { body: { mode: 'invisible' } });
  await passEachOther();
  expect(ids((await map(ben)).people)).not.toContain(ana.id);
  await ana.call('PUT /me/visibility', { body: { mode: 'discreet' } });
  expect(await items(ben, 'GET /crossings')).toMatchObject([{ count: 1 }]);
});

test('5 and 10. a mutual unlock opens a live chat, and a block closes it', async () => {
  const { threadId, heard } = await connect();
  expect(await on(ana, 'GET /people/:id', ben)).toMatchObject({
    connected: true,
    age: expect.any(Number),
  });
  await say(ana, threadId, 'Hello');
  await eventually(() => expect(heard()).toEqual(['Hello']));
  expect(ids((await map(ana)).people)).toContain(ben.id);

  await on(ana, 'PUT /people/:id/block', ben);
  await expect(say(ben, threadId, 'Hello?')).rejects.toMatchObject({ code: 'thread_closed' });
  expect(await items(ana, 'GET /crossings')).toEqual([]);
  expect(ids((await map(ana)).people)).not.toContain(ben.id);
});

test('6. of two who ask at once on two nodes, one gets the last spot', async () => {
  const moment = await hostSoon(ana, { spots: 3 });
  await join(ben, moment);
  const rivals = [await a.member(), await b.member()];
  const outcomes = await Promise.allSettled(rivals.map((rival) => join(rival, moment)));
  expect(outcomes.map(({ value, reason }) => value?.state ?? reason.code).sort()).toEqual([
    'full',
    'moment_full',
  ]);
});

test('7. a request still pending at the start is declined', async () => {
  const moment = await hostSoon(ana, { acceptance: 'manual' });
  expect((await join(ben, moment)).myState).toBe('requested');
  await advance(61);
  expect((await on(ben, 'GET /moments/:id', moment)).myState).toBe('declined');
});

test('8. an invite-only Moment is in neither the list nor the map', async () => {
  const [open, closed] = [await hostSoon(ana), await hostSoon(ana, { audience: 'invite' })];
  for (const shown of [await items(ben, 'GET /moments', PARIS), (await map(ben)).moments]) {
    expect(ids(shown)).toContain(open.id);
    expect(ids(shown)).not.toContain(closed.id);
  }
});

test('9. two who tick each other after a Moment are connected', async () => {
  const moment = await hostSoon(ana);
  await join(ben, moment);
  await advance(4 * 60 + 1);
  await on(ana, 'PUT /moments/:id/stay-in-touch', moment, { personIds: [ben.id] });
  await on(ben, 'PUT /moments/:id/stay-in-touch', moment, { personIds: [ana.id] });
  const history = await items(ana, 'GET /history');
  expect(history.find(({ kind }) => kind === 'connection').person).toMatchObject({
    id: ben.id,
    connected: true,
  });
});

test('12. a cancellation locks the chat, and is pushed once between the two nodes', async () => {
  const moment = await hostSoon(ana);
  await join(ben, moment);
  await on(ana, 'POST /moments/:id/cancel', moment);
  await expect(say(ben, moment.threadId, 'Why?')).rejects.toMatchObject({ code: 'thread_closed' });

  const pushed = async () =>
    (await Promise.all(nodes.map(({ outbox }) => outbox())))
      .flatMap(({ push }) => push)
      .filter(({ to, data }) => to === ben.pushToken && data.kind === 'moment_cancelled');
  await eventually(async () => expect(await pushed()).not.toEqual([]));
  await advance(5);
  expect(await pushed()).toHaveLength(1);
});

test('a limit and a sign-out on one node hold on the other', async () => {
  await expect(b.member({ email: ana.email })).rejects.toMatchObject({ code: 'rate_limited' });

  const socket = await openSocket(b.url, ana);
  expect(await socket.subscribe(`user:${ana.id}`)).toBe('subscribed');
  await ana.call('DELETE /auth/session');
  expect(await socket.closed).toMatchObject({ code: 4401 });
});

test('11. when a node is killed, a failed message goes through the other, as do the jobs', async () => {
  const { threadId, heard } = await connect();
  const [first, second] = [crypto.randomUUID(), crypto.randomUUID()];
  await say(ana, threadId, 'One', first);
  await a.stop('SIGKILL');
  await expect(say(ana, threadId, 'Two', second)).rejects.toMatchObject({ code: 'offline' });

  nodes = [b];
  ana = createClients({ baseUrl: b.url, token: ana.token }).data;
  await say(ana, threadId, 'One', first);
  await say(ana, threadId, 'Two', second);
  await say(ben, threadId, 'Three');
  await eventually(() => expect(heard()).toEqual(['One', 'Two', 'Three']));
  expect(await said(ana, threadId)).toEqual(heard());
  await cross(2);
});
