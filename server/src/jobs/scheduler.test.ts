import { MINUTE } from '#core/time.ts';
import { useWorld } from '#dev/testing/world.ts';
import { startScheduler } from './scheduler.ts';

const world = useWorld();

test('a job that falls due again while it runs has run again when the due jobs are done', async () => {
  const start = world.clock.now();
  const runs = [];
  let again;
  const scheduler = await startScheduler(world.ctx, [
    {
      name: 'slow',
      everyMs: MINUTE,
      async run({ clock }) {
        runs.push(clock.now() - start);
        if (again) return;
        world.clock.advance(MINUTE);
        again = scheduler.runDue();
        // A request's time, in which that call finds this run under way.
        await fetch(`${world.url}/readyz`);
      },
    },
  ]);
  await scheduler.runDue();
  await again;
  await scheduler.stop();
  expect(runs).toEqual([0, MINUTE]);
});
