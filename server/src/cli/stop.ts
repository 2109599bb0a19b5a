import { SECOND } from '#core/time.ts';
import { stopWithNpm } from '../../../bin/stop-with-npm.js';

/** Shorter than the 30 s that the supplied service files wait before they kill. */
const GRACE = 25 * SECOND;

/** On Ctrl-C or a service manager's signal, lets the work under way end and then exits. */
export function stopOnSignal(close: () => Promise<void>) {
  let stopping: Promise<never> | undefined;
  async function stop() {
    setTimeout(() => {
      console.error('Stopped with work unfinished. Nothing that was acknowledged is lost.');
      process.exit(1);
    }, GRACE);
    await close();
    return process.exit(0);
  }
  // A terminal and npm each send the same signal.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop()));
  stopWithNpm();
}
