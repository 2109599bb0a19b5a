import { PackedPings } from '../presence/packed-pings.ts';
import { findCrowded } from './crowds.ts';
import { flatSquare, isMatch, SURELY_FAR } from './match.ts';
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

const holds = ({ from, to }: Period, at: number) => at >= from && at <= to;

/** A new ping matches pings `MATCH.ms` away, and whether those are crowded depends on as much again. */
export const SCENE_MARGIN_MS = 2 * MATCH.ms;

/** Where each member's pings would start, were those of a period set out member by member. */
function startsByMember(parts: PackedPings[], period: Period, lastKey: number) {
  const starts = new Int32Array(lastKey + 2);
  for (const part of parts) {
    for (let index = 0; index < part.length; index++) {
      if (holds(period, part.recordedAt(index))) starts[part.memberKey(index) + 1]!++;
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
      if (!holds(period, part.recordedAt(index))) continue;
      merged.copy(next[part.memberKey(index)]!++, part, index);
    }
  }
  return merged;
}

/** New pings in the margins are those of another scene, so here they count as examined. */
function keepMatchable(pings: PackedPings, news: Period) {
  const crowded = findCrowded(pings);
  const reach = widen(news, MATCH.ms);
  return pings.keep((index) => {
    if (!holds(news, pings.recordedAt(index))) pings.forgetRound(index);
    return holds(reach, pings.recordedAt(index)) && !crowded[index];
  });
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
  /** When a match with a new ping can be. */
  readonly newMatches: Period;
  readonly lastKey: number;
  readonly #starts: Int32Array;

  /** `parts` hold, earliest first, all pings up to `SCENE_MARGIN_MS` from the period of the new ones. */
  constructor(parts: PackedPings[], news: Period, lastKey: number) {
    this.newMatches = { from: news.from, to: news.to + MATCH.ms };
    this.lastKey = lastKey;
    this.pings = keepMatchable(mergeByMember(parts, widen(news, SCENE_MARGIN_MS), lastKey), news);
    this.#starts = startsByMember([this.pings], widen(news, MATCH.ms), lastKey);
  }

  /** Two members' earliest match at or after one time, and before another, if a new one could be. */
  earliestMatch(memberA: number, memberB: number, from: number, before: number): Match | undefined {
    if (from > this.newMatches.to || before <= this.newMatches.from) return undefined;
    const { pings } = this;
    const starts = this.#starts;
    let earliest: Match | undefined;
    for (let pingA = starts[memberA]!; pingA < starts[memberA + 1]!; pingA++) {
      if (pings.recordedAt(pingA) >= before) break;
      const lat = pings.lat(pingA);
      for (let pingB = starts[memberB]!, end = starts[memberB + 1]!; pingB < end; pingB++) {
        if (flatSquare(pings.lat(pingB) - lat, 0, 0) > SURELY_FAR) continue;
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
