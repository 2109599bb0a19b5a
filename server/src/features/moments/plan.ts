import { fieldRefusal } from '#core/contract/errors.ts';
import type { Point } from '#core/geo.ts';
import type { MomentDraft } from '#core/moments/contract.ts';
import { endProblem, startProblem, TIMING, type Span } from '#core/moments/timing.ts';
import { toWallTime } from '#core/moments/wall-time.ts';
import { DAY } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { isKnownPlace } from '#server/features/places/gazetteer.ts';
import { timeZoneAt } from '#server/features/places/time-zone.ts';
import { publicPoint } from './visible.ts';

/** The server alone decides whether a point is a known place: a client could be wrong about a home. */
export async function locate(ctx: Context, { lat, lng }: Point) {
  const place = { lat, lng, droppedPin: (await isKnownPlace(ctx, { lat, lng })) ? 0 : 1 } as const;
  return { ...place, timeZone: timeZoneAt(publicPoint(place)) };
}

export type Located = Awaited<ReturnType<typeof locate>>;

/** Checks the times that a host asks for. What an edit leaves out, or leaves alone, stays. */
export function schedule(
  asked: Partial<Pick<MomentDraft, 'startsAt' | 'endsAt'>>,
  timeZone: string,
  now: number,
  before?: Span,
) {
  const startsAt = asked.startsAt ? Date.parse(asked.startsAt) : (before?.startsAt ?? now);
  const lengthMs = before ? before.endsAt - before.startsAt : TIMING.length.defaultMs;
  const endsAt = asked.endsAt ? Date.parse(asked.endsAt) : startsAt + lengthMs;

  if (startsAt !== before?.startsAt) {
    const problem =
      before && now >= before.startsAt ? 'moment_started' : startProblem(startsAt, now);
    if (problem) throw fieldRefusal('startsAt', problem);
  }
  const problem = endProblem({ startsAt, endsAt }, now);
  if (problem) throw fieldRefusal('endsAt', problem);
  return { startsAt, endsAt, day: Date.parse(toWallTime(startsAt, timeZone).day) / DAY };
}
