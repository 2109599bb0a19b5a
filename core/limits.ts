import { DAY, HOUR, MINUTE, SECOND } from './time.ts';

const KIB = 1024;
const MIB = 1024 * KIB;

export const LIMITS = {
  code: { digits: 8, lifeMs: 10 * MINUTE, tries: 5 },
  signInIdleMs: 90 * DAY,
  jsonBytes: 64 * KIB,
  pingBatch: 500,
  pageSize: 30,
  photo: { bytes: 25 * MIB, pixels: 70_000_000, perMember: 6 },
  age: { min: 18, max: 120 },
  /** In characters as people count them. A profile's limits are in `profile/about.ts`. */
  text: { title: 60, description: 500, placeName: 80, message: 1000, note: 1000 },
  socket: { frameBytes: 16 * KIB, perMember: 10, heartbeatMs: 25 * SECOND, backlogBytes: MIB },
} as const;

/** So many in a period that starts at the first use, or a burst that refills one at a time. */
export type Rate = { most: number; perMs: number } | { burst: number; refillMs: number };

export const RATES = {
  codeSpacing: { most: 1, perMs: 30 * SECOND },
  codesPerAddress: { most: 5, perMs: 10 * MINUTE },
  codesPerNetwork: { most: 60, perMs: HOUR },
  codeFailures: { most: 20, perMs: DAY },
  unlockRequests: { most: 50, perMs: DAY },
  moments: { most: 20, perMs: DAY },
  joins: { most: 50, perMs: DAY },
  meetNow: { most: 10, perMs: DAY },
  /** Blocking has no limit. Undoing has, since each round can tell who is behind a profile. */
  unblocks: { most: 20, perMs: DAY },
  reports: { most: 20, perMs: DAY },
  mapSquares: { most: 200, perMs: DAY },
  photos: { most: 60, perMs: DAY },
  exports: { most: 10, perMs: DAY },
  messages: { burst: 60, refillMs: SECOND },
} as const satisfies Record<string, Rate>;

export type RateName = keyof typeof RATES;
