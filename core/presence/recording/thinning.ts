import { distance, wrapLongitude, type Point } from '../../geo.ts';
import { MINUTE } from '../../time.ts';

export interface Fix extends Point {
  /** By the server's clock. */
  at: number;
  /** In metres. */
  accuracy: number;
}

/** The mean of one clock minute's fixes. */
export interface Minute extends Fix {
  fixes: number;
}

/** A phone that has moved less than this since its last ping has nothing new to say. */
const MOVED_M = 12;

/**
 * A still phone pings this often, and any phone uploads this often. It is under the 10 minutes of
 * a crossing, and leaves room for late fixes within the 15 minutes of a dot.
 */
export const BEAT_MS = 8 * MINUTE;

export const hasMoved = (from: Point, to: Point) => distance(from, to) >= MOVED_M;

const middleOfMinute = (at: number) => at - (at % MINUTE) + MINUTE / 2;

function withFix(minute: Minute, fix: Fix): Minute {
  const fixes = minute.fixes + 1;
  return {
    at: minute.at,
    fixes,
    lat: minute.lat + (fix.lat - minute.lat) / fixes,
    lng: wrapLongitude(minute.lng + wrapLongitude(fix.lng - minute.lng) / fixes),
    accuracy: minute.accuracy + (fix.accuracy - minute.accuracy) / fixes,
  };
}

/**
 * Averages fixes by clock minute. That cancels their noise, and since every phone uses the same
 * minutes, two that travel together for two minutes report the same point, even on a tram.
 */
export function averageByMinute(open: Minute | null, fixes: Fix[]) {
  const ended: Minute[] = [];
  for (const fix of [...fixes].sort((a, b) => a.at - b.at)) {
    const at = middleOfMinute(fix.at);
    if (open?.at === at) open = withFix(open, fix);
    else {
      if (open) ended.push(open);
      open = { ...fix, at, fixes: 1 };
    }
  }
  return { ended, open };
}
