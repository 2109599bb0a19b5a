import { offset } from '#core/geo.ts';
import { DAY, MINUTE } from '#core/time.ts';
import { hatchCanary } from '#dev/testing/privacy/canary.ts';
import { report } from '#dev/testing/privacy/relationships.ts';
import { storedFiles, storedRows } from '#dev/testing/privacy/traces.ts';
import { rawCall } from '#dev/testing/raw-call.ts';
import { ROUTE_KEYS } from '#dev/testing/route-inputs.ts';
import { setStage, validCall } from '#dev/testing/valid-calls.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';

const world = useWorld();
const MESSAGES = ['directMessage', 'groupMessage'];

let canary;
let town = PARIS;
beforeEach(async () => {
  town = offset(town, -20_000, 0);
  canary = await hatchCanary(world, town);
});

/** The canary's markers in each table, and in all files together. */
async function stored() {
  const tables = Object.entries(await storedRows(world)).map(([name, rows]) => [
    name,
    canary.foundIn(rows),
  ]);
  const files = canary.foundIn(Object.values(await storedFiles(world)).join());
  return { tables: Object.fromEntries(tables.filter(([, found]) => found.length > 0)), files };
}

async function anywhere() {
  const { tables, files } = await stored();
  return [...new Set([...Object.values(tables).flat(), ...files])].sort();
}

test('after deletion no row or file holds a marker, except the messages under "Deleted user"', async () => {
  const stage = await setStage(world, canary, offset(canary.centre, 10, 0));
  await canary.ping(canary.position);
  await stage.friend.ping(offset(canary.position, -35, 0));
  for (const route of ROUTE_KEYS) {
    const { caller, input } = await validCall(stage, route);
    await rawCall(world.url, caller.token, route, input);
  }
  await world.advance(5 * MINUTE);
  const crossings = world.ctx.db.read
    .selectFrom('recentCrossings')
    .selectAll()
    .where('memberA', '=', canary.key);
  expect(await crossings.execute()).not.toEqual([]);
  const before = await anywhere();
  expect(before).toEqual(
    expect.arrayContaining([
      'address',
      'bio',
      'birthDate',
      'city',
      'firstName',
      'id',
      'pin',
      'position',
      'privateTitle',
      'secondPhoto',
    ]),
  );
  expect(before.filter((marker) => ['code', 'token', 'exif'].includes(marker))).toEqual([]);

  await canary.call('DELETE /me');
  const files = world.ctx.db.engine === 'sqlite' ? MESSAGES : [];
  expect(await stored()).toEqual({ tables: { messages: MESSAGES }, files });
  expect(await crossings.execute()).toEqual([]);
  const kept = await canary.confidant.call('GET /threads/:id/messages', {
    params: { id: canary.things.directThread },
  });
  expect(kept.items).toMatchObject([{ senderId: null, body: canary.words.directMessage }]);
});

test('evidence outlives a deletion only until its report is decided', async () => {
  const { moderator, id } = await report(world, canary);
  await canary.call('DELETE /me');
  expect(await anywhere()).toContain('bio');
  await moderator.decide({ id }, 'dismiss');
  expect(await anywhere()).toEqual(MESSAGES);
});

test('24 hours after a ping, no row or file holds it, or the dot that it made', async () => {
  await canary.call('PUT /me/visibility', { body: { mode: 'open', until: null } });
  await world.advance(MINUTE);
  await canary.ping(canary.position);
  await world.advance(DAY - 30 * MINUTE);
  expect(await anywhere()).toContain('position');
  for (let minutes = 0; minutes < 30; minutes++) await world.advance(MINUTE);
  expect(await anywhere()).not.toContain('position');
  expect(await storedRows(world)).toMatchObject({ tracks: '', dots: '' });
});

test('going Invisible leaves no row that holds a ping', async () => {
  await canary.ping(canary.position);
  expect((await stored()).tables).toMatchObject({ tracks: ['position'] });
  await canary.call('PUT /me/visibility', { body: { mode: 'invisible' } });
  expect(Object.values((await stored()).tables).flat()).not.toContain('position');
});
