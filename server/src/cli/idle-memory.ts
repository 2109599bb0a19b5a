import { performance } from 'node:perf_hooks';
import { SECOND } from '#core/time.ts';

const IDLE = { forMs: 5 * SECOND, utilization: 0.02 };
const WORTH_A_PAUSE_BYTES = 12e6;

/** Gives the size of the heap afterwards. The launcher exposes `gc`. */
function shrinkHeap() {
  globalThis.gc?.({ type: 'major', execution: 'sync', flavor: 'last-resort' });
  return process.memoryUsage().heapTotal;
}

/** V8 keeps the room that starting up or a rush made it take, some 40 MB, until told otherwise. */
export function releaseMemoryWhenIdle() {
  let shrunkTo = shrinkHeap();
  let since = performance.eventLoopUtilization();
  setInterval(() => {
    const idle = performance.eventLoopUtilization(since).utilization < IDLE.utilization;
    const grown = process.memoryUsage().heapTotal - shrunkTo > WORTH_A_PAUSE_BYTES;
    if (idle && grown) shrunkTo = shrinkHeap();
    since = performance.eventLoopUtilization();
  }, IDLE.forMs).unref();
}
