import { chunks } from '#core/chunks.ts';
import { useWorld } from '#dev/testing/world.ts';
import { deleteBelow } from './purge.ts';

const world = useWorld();

test('a purge takes every row under its cutoff, however many, and no other', async () => {
  const { db } = world.ctx;
  const first = world.clock.now() + 1;
  const rows = Array.from({ length: 4502 }, (_, index) => ({
    subject: String(index),
    name: 'joins',
    used: 1,
    resetsAt: first + index,
  }));
  await db.write(async (sql) => {
    for (const chunk of chunks(rows)) await sql.insertInto('rateLimits').values(chunk).execute();
  });

  await deleteBelow(world.ctx, 'rateLimits', 'resetsAt', first + 4500);
  const kept = db.read.selectFrom('rateLimits').selectAll().orderBy('resetsAt');
  expect(await kept.execute()).toEqual(rows.slice(4500));
});
