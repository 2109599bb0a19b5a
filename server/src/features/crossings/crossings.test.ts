import { offset } from '#core/geo.ts';
import { DAY, HOUR, MINUTE } from '#core/time.ts';
import { pingAt, quietSpot, upload } from '#dev/testing/pings.ts';
import { useWorld } from '#dev/testing/world.ts';
import { everyItem } from '#server/http/paging.ts';
import { meetupsOf } from './queries.ts';

const world = useWorld();
const listOf = (member) =>
  everyItem((cursor) => member.call('GET /crossings', { query: { cursor } }));
const countOf = async (member) => (await listOf(member))[0]?.count ?? 0;
const choose = (member, mode) => member.call('PUT /me/visibility', { body: { mode } });

let ana, ben, spot;
beforeEach(async () => {
  await world.advance(DAY - (world.clock.now() % DAY) + 6 * HOUR);
  [ana, ben, spot] = [await world.member(), await world.member(), quietSpot()];
});

/** Both were at the spot some minutes ago, and the job then runs. */
async function met(minutesAgo = 0) {
  const ping = pingAt(spot, world.clock.now() - minutesAgo * MINUTE);
  await Promise.all([upload(ana, ping), upload(ben, ping)]);
  await world.advance(5 * MINUTE);
}

async function hintedDuring(action) {
  const hinted = [];
  const stop = world.ctx.events.listen(
    ({ hint, to }) => hint?.kind === 'crossing' && hinted.push(...to),
  );
  await action().finally(stop);
  return hinted;
}

test('two members 30 m apart each get a hint and a blurred crossing within 5 minutes', async () => {
  await Promise.all([ana.ping(spot), ben.ping(offset(spot, 30, 0))]);
  expect(await hintedDuring(() => world.advance(5 * MINUTE))).toEqual([ana.key, ben.key]);
  for (const [viewer, { id }] of [
    [ana, ben],
    [ben, ana],
  ]) {
    const person = expect.objectContaining({
      id,
      photos: [expect.objectContaining({ blurred: true })],
    });
    expect(await listOf(viewer)).toEqual([
      { person, count: 1, lastDay: '2027-03-02', placeCategory: 'street' },
    ]);
  }
});

test('pings match across runs of the job', async () => {
  await ana.ping(spot);
  await world.advance(10 * MINUTE);
  await ben.ping(spot);
  await world.advance(5 * MINUTE);
  expect(await countOf(ana)).toBe(1);
});

test('the next crossing is the first match 3 hours after the last, even within one run', async () => {
  await met();
  await world.advance(2 * HOUR + 50 * MINUTE);
  await met();
  expect(await countOf(ana)).toBe(1);
  const justTooSoon = pingAt(spot, world.clock.now() - MINUTE);
  await Promise.all([upload(ana, justTooSoon), upload(ben, justTooSoon)]);
  await met();
  expect(await countOf(ana)).toBe(2);
});

test('a late match moves the last crossing earlier, and the next one with it', async () => {
  await met();
  await met(110);
  expect(await countOf(ana)).toBe(1);
  await world.advance(70 * MINUTE);
  await met();
  expect(await countOf(ana)).toBe(2);
});

test('a crossing’s time is soon forgotten, and the count goes on', async () => {
  const rowsIn = (table) => world.ctx.db.read.selectFrom(table).selectAll().execute();
  const timed = async () => [
    ...(await rowsIn('recentCrossings')),
    ...(await rowsIn('recentPartners')),
  ];
  for (const count of [1, 2, 3]) {
    await met();
    const [listed, ...others] = await listOf(ana);
    expect([listed.count, others]).toEqual([count, []]);
    expect(await timed()).not.toEqual([]);
    for (let step = 0; step < 8; step++) await world.advance(8 * HOUR);
    expect(await timed()).toEqual([]);
    expect(await listOf(ana)).toEqual([listed]);
  }
});

test('the place is the nearest known one, and the home area only for whoever lives there', async () => {
  const cafe = { ref: 'osm:node/1', name: 'Le Relais', category: 'cafe', ...offset(spot, 35, 0) };
  await world.ctx.db.write((sql) => sql.insertInto('places').values(cafe).execute());
  await upload(ana, pingAt(spot, world.clock.now(), { nearHome: true }));
  await ben.ping(spot);
  await world.advance(5 * MINUTE);
  expect(await listOf(ana)).toMatchObject([{ placeCategory: 'home_area' }]);
  expect(await listOf(ben)).toMatchObject([{ placeCategory: 'cafe' }]);
});

test('the day is that of the place', async () => {
  spot = { lat: 21.3, lng: -157.85 };
  await met();
  const inHonolulu = new Date(world.clock.now() - 10 * HOUR).toISOString().slice(0, 10);
  expect(await listOf(ana)).toMatchObject([{ lastDay: inHonolulu }]);
});

test('an Invisible member leaves the list, makes no crossing, and comes back with their count', async () => {
  await world.cross(ana, ben, 2, spot);
  expect(await countOf(ben)).toBe(2);
  await choose(ana, 'invisible');
  await met();
  expect(await listOf(ben)).toEqual([]);
  await choose(ana, 'discreet');
  expect(await countOf(ben)).toBe(2);
});

test('members parted by a block make no crossing, and no hint says that the other was near', async () => {
  await world.cross(ana, ben, 1, spot);
  await ben.call('PUT /people/:id/block', { params: { id: ana.id } });
  expect(await hintedDuring(met)).toEqual([]);
  expect([await listOf(ana), await listOf(ben)]).toEqual([[], []]);
  await ben.call('DELETE /people/:id/block', { params: { id: ana.id } });
  expect(await countOf(ana)).toBe(1);
});

test('the list runs from the most recent, and tells no order within five minutes', async () => {
  const [cleo, dan] = [await world.member(), await world.member()];
  const orderAfter = async (apartMs, ...crossed) => {
    await world.advance(4 * HOUR - (world.clock.now() % HOUR));
    for (const [turn, other] of crossed.entries()) {
      await Promise.all([ana, other].map((member) => member.ping(offset(spot, turn * 500, 0))));
      await world.advance(apartMs);
    }
    await world.advance(5 * MINUTE);
    return (await listOf(ana)).map(({ person }) => person.id);
  };
  expect(await orderAfter(5 * MINUTE, cleo, dan, ben)).toEqual([ben.id, dan.id, cleo.id]);
  expect(await orderAfter(MINUTE, cleo, dan, ben)).toEqual(
    await orderAfter(MINUTE, ben, dan, cleo),
  );
});

test('Connections who stay together for 20 minutes have one meetup that day, and strangers none', async () => {
  const stranger = await world.member();
  await world.connect(ana, ben);
  const meetups = async ({ key }) =>
    (await meetupsOf(world.ctx, key, { day: 1e6, otherKey: 0 })).map(({ otherKey }) => otherKey);
  for (let minutes = 0; minutes <= 40; minutes += 5) {
    await stranger.ping(spot);
    await met();
    expect(await meetups(ana)).toEqual(minutes < 20 ? [] : [ben.key]);
  }
  expect([await meetups(ben), await meetups(stranger)]).toEqual([[ana.key], []]);
});

test('deleting an account erases its crossings at once, old and new', async () => {
  const rowsIn = (table) =>
    world.ctx.db.read.selectFrom(table).select('memberA').where('memberB', '=', ben.key).execute();
  const rows = async () =>
    (await Promise.all(['crossings', 'recentCrossings', 'recentPartners'].map(rowsIn))).flat();
  await met();
  await world.advance(2 * DAY);
  await world.advance(DAY);
  await met();
  expect(await rows()).toHaveLength(3);
  await ben.call('DELETE /me');
  expect(await rows()).toEqual([]);
});
