import type { Generated } from 'kysely';

export interface PeopleTables {
  /** A sender's latest request to someone. An accepted one gives way to the Connection. */
  unlockRequests: {
    key: Generated<number>;
    id: string;
    fromKey: number;
    toKey: number;
    createdAt: number;
    declinedAt: number | null;
    withdrawnAt: number | null;
  };
  /** One row each way. */
  connections: {
    memberKey: number;
    otherKey: number;
    source: 'unlock' | 'moment';
    createdAt: number;
  };
  blocks: {
    key: Generated<number>;
    id: string;
    blockerKey: number;
    blockedKey: number;
    /** The name or initial that the blocker could see. */
    label: string;
    /** JSON: the keys of the coming Moments that both had joined before the block. */
    sharedMoments: string;
    createdAt: number;
  };
}
