import { refusal } from '#core/contract/errors.ts';
import { useWorld } from '#dev/testing/world.ts';
import { sideBySide, transactTogether } from '#server/events/shared-change.ts';
import { gathered } from './gathered.ts';

const world = useWorld();

test('calls made together share a run, and a run that hangs holds up no later call', async () => {
  const [owner, runs, begun] = [{}, [], Promise.withResolvers()];
  const stuck = Promise.withResolvers();
  const double = gathered(async (_owner, numbers) => {
    begun.resolve();
    if (runs.push(numbers) === 1) await stuck.promise;
    return numbers.map((n) => 2 * n);
  });
  const first = Promise.all([double(owner, 1), double(owner, 2)]);
  await begun.promise;

  expect(await double(owner, 3)).toBe(6);
  stuck.resolve();
  expect(await first).toEqual([2, 4]);
  expect(runs).toEqual([[1, 2], [3]]);
});

test("a refusal in a shared transaction takes back its own rows and events, and no other's", async () => {
  async function add({ sql, emit }, n) {
    await sql
      .insertInto('moderators')
      .values({ address: String(n) })
      .execute();
    emit({ type: 'access', members: [n] });
    if (n === 2) throw refusal('forbidden');
    return n;
  }
  const addTogether = transactTogether((change, all) => sideBySide(all.map((n) => add(change, n))));
  const heard = [];
  const stop = world.ctx.events.listen((event) => heard.push(...event.members));
  const answers = await Promise.all(
    [1, 2, 3].map((n) => addTogether(world.ctx, n).catch(() => 'refused')),
  );
  stop();

  expect(answers).toEqual([1, 'refused', 3]);
  expect(heard.sort()).toEqual([1, 3]);
  const stored = world.ctx.db.read.selectFrom('moderators').select('address').orderBy('address');
  expect(await stored.execute()).toEqual([{ address: '1' }, { address: '3' }]);
});
