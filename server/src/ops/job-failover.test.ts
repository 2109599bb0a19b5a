import { MINUTE } from '#core/time.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { useWorld } from '#dev/testing/world.ts';
import { startScheduler } from '#server/jobs/scheduler.ts';

const world = useWorld();
const PERIOD = 5 * MINUTE;

/** The scheduler of one more node on the world's database. */
async function node(name, run) {
  const scheduler = await startScheduler(world.ctx, [{ name, everyMs: PERIOD, run }]);
  return { ...scheduler, [Symbol.asyncDispose]: scheduler.stop };
}

test('three nodes run a job once a period between them', async () => {
  const run = jest.fn(async () => {});
  await using a = await node('shared', run);
  await using b = await node('shared', run);
  await using c = await node('shared', run);

  for (const period of [1, 2, 3]) {
    if (period > 1) world.clock.advance(PERIOD);
    await Promise.all([a, b, c].map(({ runDue }) => runDue()));
    expect(run).toHaveBeenCalledTimes(period);
  }
});

test("a job stays with its node until that node's lease runs out, and then fails over", async () => {
  // Leases run on the machine's own time, which must not end one while a busy machine stalls.
  let machineTime = Date.now();
  using _held = jest.spyOn(Date, 'now').mockImplementation(() => machineTime);
  const stuck = Promise.withResolvers();
  const [first, second] = [jest.fn(() => stuck.promise), jest.fn(async () => {})];
  await using a = await node('stuck', first);
  using _release = { [Symbol.dispose]: stuck.resolve };
  void a.runDue();
  await eventually(() => expect(first).toHaveBeenCalled());

  await using b = await node('stuck', second);
  await b.runDue();
  expect(second).not.toHaveBeenCalled();

  // The first node is not really dead, and may renew its lease at that very moment.
  await eventually(async () => {
    machineTime += MINUTE;
    await b.runDue();
    expect(second).toHaveBeenCalledTimes(1);
  });
});

test('a job that hangs on another service holds up no other', async () => {
  const answer = Promise.withResolvers();
  const [hanging, next] = [jest.fn(() => answer.promise), jest.fn(async () => {})];
  const scheduler = await startScheduler(world.ctx, [
    { name: 'hanging', everyMs: PERIOD, callsOutside: true, run: hanging },
    { name: 'next', everyMs: PERIOD, run: next },
  ]);
  await using _stop = { [Symbol.asyncDispose]: scheduler.stop };
  using _release = { [Symbol.dispose]: answer.resolve };

  await eventually(() => expect(next).toHaveBeenCalled());
  await eventually(() => expect(hanging).toHaveBeenCalled());
});
