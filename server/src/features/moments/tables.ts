import type { Generated, Selectable } from 'kysely';
import type { SpokenLanguage } from '#core/languages.ts';
import type { Activity } from '#core/moments/activities.ts';
import type { Acceptance, Audience, Standing } from '#core/moments/capacity.ts';
import type { Said } from '#core/moments/contract.ts';
import type { ParticipationState } from '#core/moments/lifecycle.ts';

/** A point on the unit sphere, so that SQL can compare distances with no trigonometry. */
export interface Direction {
  x: number;
  y: number;
  z: number;
}

export interface MomentsTables {
  moments: {
    key: Generated<number>;
    id: string;
    hostKey: number | null;
    /** The guest who is asked to take over. */
    heirKey: number | null;
    /** The Moment that "Host again" last made of this one. */
    nextKey: number | null;
    meetNow: 0 | 1;
    activity: Activity;
    title: string;
    /** Empty when there is none. Read it through `descriptionFor`. */
    description: Generated<string>;
    placeName: string;
    lat: number;
    lng: number;
    /** Not a gazetteer place, so snapped for anyone who is not accepted. */
    droppedPin: 0 | 1;
    timeZone: string;
    /** Of the start, on the place's calendar, counted from 1970. */
    day: number;
    startsAt: number;
    endsAt: number;
    spots: number;
    acceptance: Acceptance;
    audience: Audience;
    language: SpokenLanguage | null;
    cancelledAt: number | null;
    /** Counts edits, so that a calendar knows which copy is the latest. */
    revision: number;
    /** Moves on with anything that could change how the Moment looks. */
    version: Generated<number>;
    /** What the lifecycle job does next, and when. Null once nothing is left. */
    step: 'announce' | 'remind' | 'start' | 'end' | 'prompt' | 'lastPings' | 'forget' | null;
    stepAt: number | null;
  };
  participations: {
    momentKey: number;
    memberKey: number;
    /** Names it in the Requests inbox. */
    id: string;
    state: ParticipationState;
    standing: Standing | null;
    /** Orders the waitlist and the guests. Times could tie. */
    turn: number;
    updatedAt: number;
    said: Said | null;
    metAt: number | null;
    /** When they answered the stay-in-touch prompt. */
    wishedAt: number | null;
    /** When the host last heard that they joined, or asked to. */
    hostToldAt: number | null;
  };
  /** A public Moment has a row in each 5 km square that it can be seen from, while it is listed. */
  listings: Direction & {
    square: number;
    startsAt: number;
    momentKey: number;
    until: number;
    activity: Activity;
    day: number;
    language: SpokenLanguage | null;
  };
  /** One-sided wishes. A mutual pair becomes a Connection and is deleted. */
  stayInTouch: { momentKey: number; fromKey: number; toKey: number };
  momentAlerts: Direction & {
    memberKey: number;
    /** A JSON array. */
    activities: string;
    lat: number;
    lng: number;
    square: number;
    /** Alerts sent in the day that ends at `resetsAt`. */
    sent: number;
    resetsAt: number;
  };
  friendAlerts: { memberKey: number };
}

export type MomentRow = Selectable<MomentsTables['moments']>;
export type Participation = MomentsTables['participations'];
