import { dayOf } from '@/i18n/times';

/** A past event's day is that of its place, which can be ahead of the device's. */
export function todayAtLatest(day: string, now: number) {
  const today = dayOf(now);
  return day < today ? day : today;
}
