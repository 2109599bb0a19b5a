import { distance, offset } from '#core/geo.ts';
import { snap } from '#core/presence/grid.ts';
import { DAY, MINUTE, toInstant } from '#core/time.ts';
import { pingAt, quietSpot, upload } from '#dev/testing/pings.ts';
import { seededId, seedMembers } from '#dev/testing/seeded-members.ts';
import { useWorld } from '#dev/testing/world.ts';
import { moveDot } from './dots.ts';

const world = useWorld();
const SEEDED = 400;
let viewer;
beforeAll(async () => {
  await seedMembers(world.ctx.db, SEEDED, world.clock.now());
  viewer = await world.member();
});

const dotsAt = async (query, who = viewer) => (await who.call('GET /map', { query })).people;
const choose = (member, body) => member.call('PUT /me/visibility', { body });

async function openMemberAt(spot) {
  const member = await world.member({ visibility: 'open' });
  await member.ping(spot);
  expect(await dotsAt(spot)).toEqual([{ id: member.id, ...snap(spot) }]);
  return member;
}

test('an Open member shows to others, snapped, for 15 minutes after their ping', async () => {
  const spot = quietSpot();
  const ana = await openMemberAt(spot);
  expect(await dotsAt(spot, ana)).toEqual([]);
  world.clock.advance(15 * MINUTE);
  expect(await dotsAt(spot)).toHaveLength(1);
  world.clock.advance(1);
  expect(await dotsAt(spot)).toEqual([]);
});

test('the dot follows the mode at once, with no new ping', async () => {
  const spot = quietSpot();
  const ana = await openMemberAt(spot);
  await choose(ana, { mode: 'discreet' });
  expect(await dotsAt(spot)).toEqual([]);
  await choose(ana, { mode: 'open', until: toInstant(world.clock.now() + MINUTE) });
  expect(await dotsAt(spot)).toHaveLength(1);
  world.clock.advance(MINUTE);
  expect(await dotsAt(spot)).toEqual([]);
});

test('a late ping does not pull the dot back', async () => {
  const spot = quietSpot();
  const ana = await openMemberAt(spot);
  const late = pingAt(offset(spot, 1000, 0), world.clock.now() - 5 * MINUTE);
  expect(await upload(ana, late)).toMatchObject({ accepted: 1 });
  expect(await dotsAt(spot)).toMatchObject([snap(spot)]);
});

test('a block hides the dot', async () => {
  const spot = quietSpot();
  const ana = await openMemberAt(spot);
  await viewer.call('PUT /people/:id/block', { params: { id: ana.id } });
  expect(await dotsAt(spot)).toEqual([]);
});

test('the 5 km edge is measured to the snapped point, so probing it tells nothing more', async () => {
  const centre = snap(quietSpot());
  await openMemberAt(offset(centre, 90, 0));
  for (const way of [1, -1]) {
    expect(await dotsAt(offset(centre, way * 4999, 0))).toHaveLength(1);
    expect(await dotsAt(offset(centre, way * 5001, 0))).toEqual([]);
  }
});

test.each([
  ['the date line', { lat: -16.8, lng: 179.995 }, { lat: -16.8, lng: -179.995 }],
  ['a pole', { lat: -89.99, lng: 10 }, { lat: -89.99, lng: -170 }],
])('dots show across %s', async (_edge, spot, otherSide) => {
  await openMemberAt(spot);
  expect(await dotsAt(otherSide)).toHaveLength(1);
});

test('an answer holds the 200 nearest dots, nearest first', async () => {
  const centre = quietSpot();
  const crowd = Array.from({ length: SEEDED }, (_, index) => ({
    key: index + 1,
    ...offset(centre, Math.cos(index) * index * 6, Math.sin(index) * index * 6),
  }));
  await world.ctx.db.write(async (sql) => {
    await sql
      .updateTable('members')
      .set({ visibility: 'open' })
      .where('key', '<=', SEEDED)
      .execute();
    for (const { key, ...point } of crowd)
      await moveDot(sql, key, { ...point, recordedAt: world.clock.now() });
  });
  const dots = await dotsAt(centre);
  const nearest = crowd.map((point) => distance(centre, snap(point))).sort((a, b) => a - b);
  expect(dots.map((dot) => distance(centre, dot))).toEqual(nearest.slice(0, 200));
  expect(dots.map(({ id }) => id)).toContain(seededId('member', 1));
});

test('a member sees dots in 200 squares a day, and may return to those', async () => {
  const sweeper = await world.member();
  const square = (index) => ({ lat: 10 + index / 10, lng: 20 });
  for (let index = 0; index < 200; index++) await dotsAt(square(index), sweeper);
  await expect(dotsAt(square(200), sweeper)).rejects.toMatchObject({
    status: 429,
    body: { limit: 'mapSquares' },
  });
  expect(await dotsAt(square(7), sweeper)).toEqual([]);
  await world.advance(DAY);
  expect(await dotsAt(square(200), sweeper)).toEqual([]);
  expect(await world.ctx.db.read.selectFrom('mapSquares').select('square').execute()).toHaveLength(
    1,
  );
});
