import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '#core/time.ts';

/** Runs a check until it passes, and fails with its last error if it never does. */
export async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  for (const deadline = performance.now() + 30 * SECOND; ; await sleep(5)) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
  }
}
