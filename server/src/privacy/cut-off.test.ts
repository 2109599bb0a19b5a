import { say } from '#dev/testing/acts.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { cast, hostMoment } from '#dev/testing/moments.ts';
import { block, suspend } from '#dev/testing/privacy/relationships.ts';
import { openSocket } from '#dev/testing/socket.ts';
import { useWorld } from '#dev/testing/world.ts';

const world = useWorld();

let ana, ben, cleo, threads, bens, cleos, keptUrls;

async function listen(member, threadIds) {
  const socket = await openSocket(world.url, member);
  for (const channel of [`user:${member.id}`, ...threadIds.map((id) => `thread:${id}`)]) {
    expect(await socket.subscribe(channel)).toBe('subscribed');
  }
  return socket;
}

const bodies = (socket) => socket.messages().map(({ body }) => body);
const photoStatuses = () => Promise.all(keptUrls.map(async (url) => (await ben.fetch(url)).status));

/** Ben has crossed Ana, is connected to her, is her guest, and is her fellow guest at Cléo's. */
beforeEach(async () => {
  [ana, ben, cleo] = await cast(world, 'Ana', 'Ben', 'Cléo');
  const photoUrl = async () =>
    (await ben.call('GET /people/:id', { params: { id: ana.id } })).photos[0].url;
  await world.cross(ana, ben);
  const blurred = await photoUrl();
  const hers = await hostMoment(world, ana, {}, [cleo]);
  const { host } = await ben.call('GET /moments/:id', hers);
  threads = {
    direct: (await world.connect(ana, ben)).threadId,
    hers: (await ben.call('POST /moments/:id/join', hers)).threadId,
    shared: (await ben.call('POST /moments/:id/join', await hostMoment(world, cleo, {}, [ana])))
      .threadId,
  };
  keptUrls = [blurred, await photoUrl(), host.photoUrl];
  bens = await listen(ben, Object.values(threads));
  cleos = await listen(cleo, [threads.hers, threads.shared]);

  for (const id of Object.values(threads)) await say(ana, id, 'before');
  await eventually(() => expect(bodies(bens)).toHaveLength(3));
  expect(await photoStatuses()).toEqual([200, 200, 200]);
});

test.each([
  ['is blocked', () => block(ana, ben)],
  ['blocks', () => block(ben, ana)],
])(
  'once a member %s, their open socket gets nothing from the other, and kept photo URLs stop working',
  async (_how, cut) => {
    await cut();
    for (const id of [threads.hers, threads.shared]) await say(ana, id, 'after');
    await say(cleo, threads.hers, 'after');
    await say(cleo, threads.shared, 'last');
    await eventually(() =>
      expect([bodies(cleos).length, bodies(bens).at(-1)]).toEqual([6, 'last']),
    );
    expect(bodies(bens)).toEqual(['before', 'before', 'before', 'last']);
    expect(await photoStatuses()).toEqual([404, 404, 404]);
  },
);

test("a suspended member's socket is closed with nothing more, and kept photo URLs stop working", async () => {
  await suspend(world, ben);
  await say(ana, threads.shared, 'after');
  expect(await bens.closed).toMatchObject({ reason: 'signed_out' });
  await eventually(() => expect(bodies(cleos)).toContain('after'));
  expect(bodies(bens)).not.toContain('after');
  expect(await photoStatuses()).toEqual([401, 401, 401]);
});

test("kept URLs of a suspended member's photos stop working, and no cache may serve them unasked", async () => {
  for (const url of keptUrls) {
    expect((await ben.fetch(url)).headers.get('cache-control')).toMatch(
      /^private, no-(store|cache)$/,
    );
  }
  await suspend(world, ana);
  expect(await photoStatuses()).toEqual([404, 404, 404]);
});
