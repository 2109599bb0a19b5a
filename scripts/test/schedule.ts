import { availableParallelism } from 'node:os';
import { findChromium, findHeadlessShell } from '#dev/testing/programs.ts';
import type { Need, Step } from './steps.ts';

/** One more than there are cores, since every step waits for something now and then. */
const AT_ONCE = availableParallelism() + 1;

/**
 * Runs steps side by side, in order, and gives those that it could not start. While the web app is
 * built and the browsers are fetched, the steps that need neither go ahead.
 */
export async function runAll(
  steps: Step[],
  run: (step: Step) => Promise<boolean>,
  interrupted: AbortSignal,
) {
  const waiting = [...steps];
  const unmet = new Set<Need>();
  const underWay = new Set<Promise<void>>();

  function prepare(need: Need, work: Promise<unknown>) {
    unmet.add(need);
    const done = work
      .then((ready) => void (ready && unmet.delete(need)), console.error)
      .finally(() => underWay.delete(done));
    underWay.add(done);
    return done;
  }

  async function workThrough() {
    while (!interrupted.aborted) {
      const step = waiting.find(({ needs }) => !needs?.some((need) => unmet.has(need)));
      if (step) {
        waiting.splice(waiting.indexOf(step), 1);
        await (step.name === 'web' ? prepare('web', run(step)) : run(step));
      } else if (underWay.size > 0) await Promise.race(underWay);
      else return;
    }
  }

  if (steps.some(({ needs }) => needs?.includes('chromium')))
    void prepare('chromium', findChromium().then(findHeadlessShell));
  await Promise.all(Array.from({ length: AT_ONCE }, workThrough));
  return waiting;
}
