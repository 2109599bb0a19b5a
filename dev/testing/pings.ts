import type { RouteBody } from '#core/contract/types.ts';
import type { Point } from '#core/geo.ts';
import { toInstant } from '#core/time.ts';
import type { Member } from './world.ts';

type SentPing = RouteBody<'POST /pings'>['pings'][number];

export const pingAt = ({ lat, lng }: Point, at: number, more?: Partial<SentPing>): SentPing => ({
  lat,
  lng,
  recordedAt: toInstant(at),
  ...more,
});

export const upload = (member: Pick<Member, 'call'>, ...pings: SentPing[]) =>
  member.call('POST /pings', { body: { pings } });

let spots = 0;

/** A new spot in rural France each time, far from the last and from any known place. */
export const quietSpot = (): Point => ({
  lat: 45.2 + (spots % 20) * 0.12,
  lng: 1.6 + Math.floor(spots++ / 20) * 0.2,
});
