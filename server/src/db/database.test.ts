import { sql as raw } from 'kysely';
import { SECOND } from '#core/time.ts';
import { useWorld } from '#dev/testing/world.ts';
import { transact } from '#server/events/change.ts';
import { migrate } from './migrate.ts';
import { spend } from './rate-limits.ts';

const world = useWorld();

const add = (sql, address) => sql.insertInto('moderators').values({ address }).execute();
const stored = async (prefix) => {
  const query = world.ctx.db.read.selectFrom('moderators').select('address').orderBy('address');
  return (await query.where('address', 'like', `${prefix}%`).execute()).map((row) => row.address);
};

test('a write that fails takes back its own rows and events, and none of its neighbours', async () => {
  const heard = [];
  const stop = world.ctx.events.listen((event) => heard.push(...event.members));
  await Promise.allSettled(
    [1, 2, 3].map((n) =>
      transact(world.ctx, async ({ sql, emit }) => {
        await add(sql, `batch${n}`);
        emit({ type: 'access', members: [n] });
        if (n === 2) await add(sql, 'batch2');
      }),
    ),
  );
  stop();
  expect(await stored('batch')).toEqual(['batch1', 'batch3']);
  expect(heard.sort()).toEqual([1, 3]);
});

test('a read sees a write only once it is committed', async () => {
  await world.ctx.db.write(async (sql) => {
    await add(sql, 'early');
    expect(await stored('early')).toEqual([]);
  });
  expect(await stored('early')).toEqual(['early']);
});

test('a write goes through though a member whom it has read is deleted meanwhile', async () => {
  const { db } = world.ctx;
  const { key } = await world.member({ onboarded: false });
  let deleting;
  await db.write(async (sql) => {
    const found = await sql.selectFrom('members').select('key').where('key', '=', key).execute();
    deleting ??= db.write((other) => other.deleteFrom('members').where('key', '=', key).execute());
    // SQLite has one writer, so there the deletion waits its turn.
    if (db.engine === 'postgres') await deleting;
    if (found.length > 0) await sql.insertInto('friendAlerts').values({ memberKey: key }).execute();
    await add(sql, 'survivor');
  });
  await deleting;
  expect(await stored('survivor')).toEqual(['survivor']);
});

test('every writer waits for the disk', async () => {
  const { engine, write, writeCrossings } = world.ctx.db;
  const [question, durable] =
    engine === 'sqlite'
      ? [raw`pragma synchronous`, { synchronous: 2 }]
      : [raw`show synchronous_commit`, { synchronous_commit: 'on' }];
  for (const writer of [write, writeCrossings]) {
    expect((await writer((sql) => question.execute(sql))).rows).toEqual([durable]);
  }
});

test('a burst is spent at once, then refills one at a time', async () => {
  const tryMany = async (length) => {
    const tries = Array.from({ length }, () =>
      transact(world.ctx, (change) => spend(change, 'messages', 'one')),
    );
    return (await Promise.allSettled(tries)).filter(({ status }) => status === 'fulfilled').length;
  };
  expect(await tryMany(70)).toBe(60);
  world.clock.advance(2 * SECOND);
  expect(await tryMany(5)).toBe(2);
  world.clock.advance(600 * SECOND);
  expect(await tryMany(70)).toBe(60);
});

test('a database from a newer release is refused', async () => {
  const { db } = world.ctx;
  await migrate(db);
  await db.write((sql) => sql.insertInto('migrations').values({ name: '999-later' }).execute());
  await expect(migrate(db)).rejects.toThrow('newer release');
});
