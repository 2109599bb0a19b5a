import { PackedPings } from '../presence/packed-pings.ts';
import { findCrowded } from './crowds.ts';
import { isMatch } from './match.ts';
import { MATCH } from './rules.ts';

/** Both ends are included. */
export interface Period {
  from: number;
  to: number;
}

export const widen = ({ from, to }: Period, ms: number): Period => ({
  from: from - ms,
  to: to + ms,
});

/** A new ping matches pings `MATCH.ms` away, and whether those are crowded depends on as much again. */
export const SCENE_MARGIN_MS = 2 * MATCH.ms;

/** Where each member's pings would start, were those of a period set out member by member. */
function startsByMember(parts: PackedPings[], { from, to }: Period, lastKey: number) {
  const starts = new Int32Array(lastKey + 2);
  for (const part of parts) {
    for (let index = 0; index < part.length; index++) {
      const at = part.recordedAt(index);
      if (at >= from && at <= to) starts[part.memberKey(index) + 1]!++;
    }
  }
  for (let key = 1; key < starts.length; key++) starts[key]! += starts[key - 1]!;
  return starts;
}

function mergeByMember(parts: PackedPings[], period: Period, lastKey: number) {
  const next = startsByMember(parts, period, lastKey);
  const merged = PackedPings.withRoomFor(next.at(-1)!);
  for (const part of parts) {
    for (let index = 0; index < part.length; index++) {
      const at = part.recordedAt(index);
      if (at >= period.from && at <= period.to)
        merged.copy(next[part.memberKey(index)]!++, part, index);
    }
  }
  return merged;
}

function keepUncrowded(pings: PackedPings, { from, to }: Period) {
  const crowded = findCrowded(pings);
  let kept = 0;
  for (let index = 0; index < pings.length; index++) {
    const at = pings.recordedAt(index);
    if (at >= from && at <= to && !crowded[index]) pings.copy(kept++, pings, index);
  }
  return pings.first(kept);
}

/** Two pings, by their index in a scene, and the later of their times. */
export interface Match {
  at: number;
  pingA: number;
  pingB: number;
}

/** Every ping that could match a new one, member by member. */
export class Scene {
  readonly pings: PackedPings;
  readonly period: Period;
  readonly #starts: Int32Array;

  /** `parts` hold, earliest first, all pings up to `SCENE_MARGIN_MS` from the period of the new ones. */
  constructor(parts: PackedPings[], news: Period, lastKey: number) {
    this.period = widen(news, MATCH.ms);
    this.pings = keepUncrowded(
      mergeByMember(parts, widen(news, SCENE_MARGIN_MS), lastKey),
      this.period,
    );
    this.#starts = startsByMember([this.pings], this.period, lastKey);
  }

  /** Two members' earliest match at or after one time, and before another. */
  earliestMatch(memberA: number, memberB: number, from: number, before: number): Match | undefined {
    if (from > this.period.to || before <= this.period.from) return undefined;
    const { pings } = this;
    const starts = this.#starts;
    let earliest: Match | undefined;
    for (let pingA = starts[memberA]!; pingA < starts[memberA + 1]!; pingA++) {
      for (let pingB = starts[memberB]!; pingB < starts[memberB + 1]!; pingB++) {
        const at = Math.max(pings.recordedAt(pingA), pings.recordedAt(pingB));
        if (at >= before) break;
        if (at < from || !isMatch(pings, pingA, pingB)) continue;
        earliest = { at, pingA, pingB };
        before = at;
      }
    }
    return earliest;
  }
}
