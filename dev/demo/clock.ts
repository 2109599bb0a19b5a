import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { movableClock, type MovableClock } from '#dev/clock.ts';

/** A movable clock that stays moved after a restart, so that the demo's time never runs backwards. */
export function keptClock(dataDir: string): MovableClock {
  const file = join(dataDir, 'clock-offset');
  const clock = movableClock({ offset: existsSync(file) ? Number(readFileSync(file, 'utf8')) : 0 });
  return {
    ...clock,
    advance(ms) {
      writeFileSync(`${file}.part`, String(clock.offset() + ms), { flush: true });
      renameSync(`${file}.part`, file);
      clock.advance(ms);
    },
  };
}
