import type { RouteBody } from '../../contract/types.ts';
import type { VisibilityFacts } from '../visibility.ts';
import { NIGHT, type Hours, type Nights } from './nights.ts';
import type { Fix, Minute } from './thinning.ts';
import type { Zone } from './zones.ts';

export type QueuedPing = RouteBody<'POST /pings'>['pings'][number];

/** What a member has chosen on this device. None of it is ever sent. */
export interface Choices {
  zones: Zone[];
  /** They have marked their home or declined to. Until then this device records nothing. */
  homeAsked: boolean;
  /** They have read the disclosure and want crossings while the app is closed. */
  background: boolean;
  nightPause: Hours | null;
}

/** Where the phone has just been. Invisible erases it. */
export interface Trail {
  minute: Minute | null;
  lastPing: Fix | null;
  beatAt: number;
  queue: QueuedPing[];
  uploadDue: boolean;
}

/** All that a background launch needs, since it mounts no screen. */
export interface Recording extends Choices {
  memberId: string;
  visibility: VisibilityFacts;
  /** Kept here because a sign-in can end with no screen and no network. */
  zoneKey?: string;
  nights: Nights;
  trail: Trail;
}

export const emptyTrail = (): Trail => ({
  minute: null,
  lastPing: null,
  beatAt: 0,
  queue: [],
  uploadDue: false,
});

export const newRecording = (memberId: string, visibility: VisibilityFacts): Recording => ({
  memberId,
  visibility,
  zones: [],
  homeAsked: false,
  background: false,
  nightPause: NIGHT,
  nights: { current: null, slept: [] },
  trail: emptyTrail(),
});
