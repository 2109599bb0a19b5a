import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { useNow } from '@/data/now';
import { i18n } from '@/i18n/i18n';
import { capitalize, clockTime, when } from '@/i18n/times';

/** A removed Moment, and one whose host is deleted, has lost its text. */
export const titleOf = ({ title, activity }: Moment): string =>
  title || i18n.t(`moments.activities.${activity}`);

/** How a Moment reads wherever it is named. */
export function useMomentWords(moment: Moment) {
  const { t } = useTranslation();
  const now = useNow();
  const { state, startsAt, endsAt, timeZone } = moment;
  // By the clock, since a stored list keeps the state that it was read with.
  const running = state !== 'cancelled' && Date.parse(startsAt) <= now && now < Date.parse(endsAt);
  return {
    title: titleOf(moment),
    start: running
      ? t('moments.nowUntil', { time: clockTime(endsAt, timeZone) })
      : capitalize(when(startsAt, now, timeZone)),
  };
}
