import { distance, type Point } from '../geo.ts';
import { DAY, HOUR, MINUTE, SECOND } from '../time.ts';

export const PING_RULES = {
  maxAgeMs: 2 * HOUR,
  maxAheadMs: 2 * MINUTE,
  worstAccuracyM: 100,
  spacingMs: 25 * SECOND,
  maxSpeedKmH: 400,
  /** Speed is judged only between pings at most this far apart. */
  speedWindowMs: 10 * MINUTE,
  keptMs: DAY,
} as const;

export const PING_REFUSALS = [
  'invisible',
  'too_old',
  'in_future',
  'inaccurate',
  'too_soon',
  'too_fast',
] as const;
export type PingRefusal = (typeof PING_REFUSALS)[number];

export interface Ping extends Point {
  recordedAt: number;
  /** Within 500 m of the member's home zone, as their phone says. */
  nearHome: boolean;
}

export interface OfferedPing extends Ping {
  /** In metres. iOS gives an invalid fix a negative one. */
  accuracy?: number | null;
  /** A position that was set and not measured: accuracy, spacing and speed say nothing of it. */
  simulated?: boolean;
}

export const byTime = (a: Ping, b: Ping) => a.recordedAt - b.recordedAt;

export const apartMs = (a: Ping, b: Ping) => Math.abs(a.recordedAt - b.recordedAt);

const isTooFast = (a: Ping, b: Ping) =>
  apartMs(a, b) <= PING_RULES.speedWindowMs &&
  distance(a, b) / 1000 > (PING_RULES.maxSpeedKmH * apartMs(a, b)) / HOUR;

/** Why a visible member's ping may not join their stored ones, if it may not. */
export function pingRefusal(ping: OfferedPing, stored: Ping[], now: number): PingRefusal | null {
  if (now - ping.recordedAt > PING_RULES.maxAgeMs) return 'too_old';
  if (ping.recordedAt - now > PING_RULES.maxAheadMs) return 'in_future';
  if (ping.simulated) return null;
  const accuracy = ping.accuracy ?? 0;
  if (accuracy < 0 || accuracy > PING_RULES.worstAccuracyM) return 'inaccurate';
  if (stored.some((other) => apartMs(ping, other) < PING_RULES.spacingMs)) return 'too_soon';
  return stored.some((other) => isTooFast(ping, other)) ? 'too_fast' : null;
}
