import { offset } from '#core/geo.ts';
import { HOUR, MINUTE } from '#core/time.ts';
import { bruteForceCounts, storedCounts } from '#dev/testing/brute-force.ts';
import { quietSpot } from '#dev/testing/pings.ts';
import { seedMembers } from '#dev/testing/seeded-members.ts';
import { useWorld } from '#dev/testing/world.ts';
import { storePings } from '#server/features/presence/upload.ts';
import { everyItem } from '#server/http/paging.ts';
import { findCrossings } from './job.ts';
import { listCrossings } from './queries.ts';

const world = useWorld();
beforeAll(async () => {
  // These tests start every run themselves.
  await world.server.jobs.stop();
  await seedMembers(world.ctx.db, 300, world.clock.now());
});

function runAfter(ms) {
  world.clock.advance(ms);
  return findCrossings.run(world.ctx);
}

let sent, spot;
beforeEach(async () => {
  [sent, spot] = [[], quietSpot()];
  await runAfter(HOUR);
  await world.ctx.db.writeCrossings(async (sql) => {
    await sql.deleteFrom('recentCrossings').execute();
    await sql.deleteFrom('recentPartners').execute();
    await sql.deleteFrom('crossings').execute();
  });
});

async function send(memberKey, northM = 0, ctx = world.ctx, recordedAt = world.clock.now()) {
  const ping = {
    ...offset(spot, northM, 0),
    memberKey,
    nearHome: false,
    recordedAt,
  };
  expect(await storePings(ctx, { memberKey, offered: [ping] })).toEqual([]);
  sent.push(ping);
}

const queueOf = (members, apartM) =>
  Promise.all(Array.from({ length: members }, (_, index) => send(index + 1, index * apartM)));

const withDatabase = (changed) => ({ ...world.ctx, db: { ...world.ctx.db, ...changed } });

async function expectBruteForce() {
  expect(bruteForceCounts(sent)).not.toEqual({});
  expect(await storedCounts(world.ctx.db.read)).toEqual(bruteForceCounts(sent));
}

test('a large run goes to a worker thread, and a long list pages through each person once', async () => {
  await queueOf(300, 1.3);
  const started = jest.fn();
  process.once('worker', started);
  await runAfter(5 * MINUTE);
  expect(started).toHaveBeenCalled();
  await expectBruteForce();

  const listed = await everyItem((cursor) => listCrossings(world.ctx, 150, cursor));
  expect([listed.length, new Set(listed.map(({ person }) => person.id)).size]).toEqual([76, 76]);
});

test('pages run on from recent crossings into the settled ones of the same day', async () => {
  await queueOf(41, 0);
  await runAfter(5 * MINUTE);
  await world.ctx.db.writeCrossings(async (sql) => {
    const { lastDay } = await sql.selectFrom('recentCrossings').selectAll().executeTakeFirst();
    const pair = { memberA: 1, count: 1, lastDay, placeA: 0, placeB: 0 };
    const rows = Array.from({ length: 40 }, (_, index) => ({ ...pair, memberB: 32 + index }));
    await sql.insertInto('crossings').values(rows).execute();
  });
  const listed = await everyItem((cursor) => listCrossings(world.ctx, 1, cursor));
  expect([listed.length, new Set(listed.map(({ person }) => person.id)).size]).toEqual([70, 70]);
});

test('a few late pings among many old ones find their matches, in the next cell too', async () => {
  await queueOf(190, 7);
  const lateAt = world.clock.now();
  await runAfter(HOUR);
  for (const key of [201, 202, 203]) await send(key, (key - 200) * 270, world.ctx, lateAt);
  await runAfter(5 * MINUTE);
  await expectBruteForce();
});

test('after ten hours of downtime the job catches up, wherever it is stopped on the way', async () => {
  for (let hour = 0; hour < 10; hour++) {
    await queueOf(6, 15 + hour * 3);
    world.clock.advance(HOUR);
  }
  let stops = 0;
  for (let finished = false; !finished; stops++) {
    let writesLeft = stops;
    const dying = (write) => (work) =>
      writesLeft-- > 0 ? write(work) : Promise.reject(new Error('killed'));
    const { write, writeCrossings } = world.ctx.db;
    await findCrossings
      .run(withDatabase({ write: dying(write), writeCrossings: dying(writeCrossings) }))
      .then(
        () => (finished = true),
        (error) => expect(error.message).toBe('killed'),
      );
  }
  expect(stops).toBeGreaterThan(5);
  await expectBruteForce();
});

test('a ping that commits after a run has begun is not skipped', async () => {
  await send(1);
  const written = Promise.withResolvers();
  const mayCommit = Promise.withResolvers();
  const write = (work) =>
    world.ctx.db.write(async (sql) => {
      written.resolve(await work(sql));
      await mayCommit.promise;
      return written.promise;
    });
  const slowUpload = send(2, 0, withDatabase({ write }));
  await written.promise;

  // A run that did not wait for the upload would be over long before this.
  setTimeout(mayCommit.resolve, 300);
  await Promise.all([findCrossings.run(world.ctx), slowUpload]);
  await runAfter(5 * MINUTE);
  await expectBruteForce();
});

test('crossings written for a member who was deleted during the run are erased at its end', async () => {
  const leaver = await world.member();
  await Promise.all([send(1), send(2), send(leaver.key)]);
  let deleted;
  async function writeCrossings(work) {
    await (deleted ??= leaver.call('DELETE /me'));
    return world.ctx.db.writeCrossings(work);
  }
  await findCrossings.run(withDatabase({ writeCrossings }));
  expect(await storedCounts(world.ctx.db.read)).toEqual({ '1-2': 1 });
});
