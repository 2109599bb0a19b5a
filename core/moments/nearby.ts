export const NEARBY = {
  radiusM: 5000,
  /** The map holds the Moments that start soonest, up to this many. */
  mostPins: 100,
  /** "Tell me when something starts near me" speaks at most this often in a day. */
  alertsPerDay: 3,
} as const;

/** The public page of a public Moment. */
export const sharePath = (momentId: string) => `/m/${momentId}`;

/** A participant's ping this near the place, during the Moment, is a meetup. */
export const MEETUP_RADIUS_M = 100;
