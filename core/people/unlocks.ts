import { DAY } from '../time.ts';

export const UNLOCK_LIFE_MS = 7 * DAY;
export const UNLOCK_WAIT_MS = 30 * DAY;

interface SentUnlock {
  createdAt: number;
  withdrawnAt: number | null;
}

/** Counted from the expiry even after a decline, whose date would otherwise show. */
export const mayAskAgainAt = ({ createdAt }: SentUnlock) =>
  createdAt + UNLOCK_LIFE_MS + UNLOCK_WAIT_MS;

export const hasExpired = ({ createdAt }: SentUnlock, now: number) =>
  now >= createdAt + UNLOCK_LIFE_MS;

/** A request as its sender sees it. Whether it was declined plays no part. */
export function senderView(request: SentUnlock | undefined, now: number) {
  if (!request) return 'none';
  if (!hasExpired(request, now)) return request.withdrawnAt === null ? 'sent' : 'none';
  return now < mayAskAgainAt(request) ? 'waiting' : 'none';
}
