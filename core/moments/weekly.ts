import { addDays } from '../time.ts';
import type { Moment } from './contract.ts';
import { startProblem } from './timing.ts';
import { fromWallTime, toWallTime } from './wall-time.ts';

const WEEK_DAYS = 7;

/** The same time on the same weekday, in the first week after the Moment's that is still to come. */
export function nextWeekly(
  { startsAt, timeZone }: Pick<Moment, 'startsAt' | 'timeZone'>,
  now: number,
) {
  const { day, time } = toWallTime(Date.parse(startsAt), timeZone);
  // Weeks are counted on the calendar: the one in which the clocks change is an hour off.
  for (let days = WEEK_DAYS; ; days += WEEK_DAYS) {
    const next = fromWallTime({ day: addDays(day, days), time }, timeZone);
    if (next > now) return next;
  }
}

/** Whether its host is offered next week's edition. A removed Moment has lost its place. */
export const canHostAgain = (moment: Moment, now: number) =>
  moment.hosting &&
  !moment.meetNow &&
  !moment.next &&
  moment.placeName !== '' &&
  !startProblem(nextWeekly(moment, now), now);
