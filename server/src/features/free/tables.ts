import type { Activity } from '#core/moments/activities.ts';

export interface FreeTables {
  freeMembers: {
    memberKey: number;
    activity: Activity;
    until: number;
    /** The member's `openUntil` before, which stopping early puts back. */
    openBefore: number | null;
    /** 0 until the member has a dot, and so someone nearby to tell. */
    announced: 0 | 1;
    friendsToldAt: number | null;
  };
}
