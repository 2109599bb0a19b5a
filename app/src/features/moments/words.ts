import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { useNow } from '@/data/now';
import { capitalize, clockTime, when } from '@/i18n/times';

/** How a Moment reads wherever it is named. */
export function useMomentWords(moment: Moment) {
  const { t } = useTranslation();
  const now = useNow();
  const { state, startsAt, endsAt, timeZone } = moment;
  return {
    // A removed Moment, and one whose host is deleted, has lost its text.
    title: moment.title || t(`moments.activities.${moment.activity}`),
    start:
      state === 'started'
        ? t('moments.nowUntil', { time: clockTime(endsAt, timeZone) })
        : capitalize(when(startsAt, now, timeZone)),
  };
}
