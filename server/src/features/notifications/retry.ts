import { MINUTE, SECOND } from '#core/time.ts';

/** The longer something has been failing, the longer the wait: from 5 s to 5 minutes. */
export const nextTryAt = (createdAt: number, now: number) =>
  now + Math.min(5 * MINUTE, Math.max(5 * SECOND, Math.round((now - createdAt) / 2)));
