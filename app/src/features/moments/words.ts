import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { HOUR } from '#core/time.ts';
import { useNow } from '@/data/now';
import { capitalize, clockTime, when } from '@/i18n/times';

/** "19:00–21:00". */
export const hoursOf = ({ startsAt, endsAt, timeZone }: Moment) =>
  `${clockTime(startsAt, timeZone)}–${clockTime(endsAt, timeZone)}`;

/** "Tomorrow 19:00", "In 20 min" or "Now, until 21:00". Under its day's heading, "19:00–21:00". */
export function useWhen(moment: Moment, underDay?: boolean) {
  const { t } = useTranslation();
  const now = useNow();
  const { state, startsAt, endsAt, timeZone } = moment;
  const aheadMs = Date.parse(startsAt) - now;
  // By the clock, since a stored list keeps the state that it was read with.
  if (state !== 'cancelled' && aheadMs <= 0 && now < Date.parse(endsAt)) {
    return t('moments.nowUntil', { time: clockTime(endsAt, timeZone) });
  }
  return underDay && aheadMs >= HOUR ? hoursOf(moment) : capitalize(when(startsAt, now, timeZone));
}
