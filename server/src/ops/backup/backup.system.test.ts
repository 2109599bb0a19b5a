import { join } from 'node:path';
import { SECOND, toInstant } from '#core/time.ts';
import { said, say } from '#dev/testing/acts.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { startMachine } from '#dev/testing/machine.ts';
import { answersTo, fillSampleTown } from '#dev/testing/sample-town.ts';
import { startWorld } from '#dev/testing/world.ts';

const ENGINES = { SQLite: undefined, PostgreSQL: process.env.TEST_DATABASE_URL };
const numbers = (count) => Array.from({ length: count }, (_, number) => String(number));

test.each([
  ['SQLite', 'SQLite'],
  ['SQLite', 'PostgreSQL'],
  ['PostgreSQL', 'PostgreSQL'],
  ['PostgreSQL', 'SQLite'],
])('a backup of %s taken under load restores to the same answers on %s', async (from, to) => {
  await using old = await startMachine({ postgres: ENGINES[from] });
  await using fresh = await startMachine({ postgres: ENGINES[to] });
  await using worlds = new AsyncDisposableStack();
  const worldOn = async ({ folder, settings: { DATABASE_URL } }, startsAt) =>
    worlds.adopt(
      await startWorld({ startsAt, env: { DATA_DIR: join(folder, 'data'), DATABASE_URL } }),
      (world) => world.close(),
    );

  const world = await worldOn(old);
  const ana = await fillSampleTown(world);
  const talker = await world.member();
  const { threadId } = await world.connect(talker, await world.member());

  let [sent, talking] = [0, true];
  const load = (async () => {
    for (; talking && sent < 5000; sent++) {
      world.clock.advance(SECOND);
      await say(talker, threadId, String(sent));
    }
  })();
  await eventually(() => expect(sent).toBeGreaterThan(10));
  const sentBefore = sent;
  const backup = await old.run(['backup', join(fresh.folder, 'town.backup')]);
  talking = false;
  await load;

  expect(backup).toMatchObject({ code: 0, stdout: expect.stringContaining('Saved 5 members') });
  expect(await fresh.run(['restore', 'town.backup'])).toMatchObject({ code: 0 });
  const restored = await worldOn(fresh, toInstant(world.clock.now() + 30 * SECOND));
  const again = ({ email }) => restored.member({ email, onboarded: false });
  expect(await answersTo(await again(ana))).toEqual(await answersTo(ana));

  const headers = { authorization: `Bearer ${ana.token}` };
  expect((await fetch(`${restored.url}/api/me`, { headers })).status).toBe(200);

  // One instant: no message is missing before the last, and the thread's own row agrees with it.
  const kept = await said(await again(talker), threadId);
  expect(kept.length).toBeGreaterThanOrEqual(sentBefore);
  expect(kept).toEqual(numbers(kept.length));
  const latest = (table, column) =>
    restored.ctx.db.read
      .selectFrom(table)
      .select(({ fn }) => fn.max(column).as('at'))
      .execute();
  expect(await latest('threads', 'lastSentAt')).toEqual(await latest('messages', 'sentAt'));
});

test.each(Object.keys(ENGINES))('with no town on %s, backup fails and says so', async (engine) => {
  await using machine = await startMachine({ postgres: ENGINES[engine] });
  expect(await machine.run(['backup'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no town'),
  });
});
