import type { Schedule } from './lifecycle.ts';
import { remindAt } from './timing.ts';

interface Guest {
  memberKey: number;
  /** When they got their spot. */
  updatedAt: number;
  said: string | null;
}

/** "Still coming?" is not put to the host, nor to someone who has only just joined. */
export const isAskedIfComing = (
  moment: Schedule & { hostKey: number | null },
  guest: Guest,
  now: number,
) =>
  moment.cancelledAt === null &&
  guest.memberKey !== moment.hostKey &&
  guest.said === null &&
  guest.updatedAt < remindAt(moment) &&
  now >= remindAt(moment) &&
  now < moment.startsAt;
