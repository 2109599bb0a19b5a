import type { PlaceCategory } from '../places/categories.ts';
import { addDays, HOUR, toInstant } from '../time.ts';
import { ACTIVITIES, type Activity } from './activities.ts';
import { startProblem } from './timing.ts';
import { fromWallTime, toWallTime } from './wall-time.ts';

/** Where, and at what times of day, each activity usually happens. */
export const CUSTOMS: Record<Activity, { at: PlaceCategory[]; times: string[] }> = {
  coffee: { at: ['cafe'], times: ['10:00', '14:00', '16:00'] },
  lunch: { at: ['restaurant'], times: ['12:30'] },
  brunch: { at: ['cafe', 'restaurant'], times: ['11:00'] },
  drinks: { at: ['bar'], times: ['19:00', '21:00'] },
  happy_hour: { at: ['bar'], times: ['18:00'] },
  walk: { at: ['park'], times: ['10:30', '15:00', '18:00'] },
  sport: { at: ['park', 'gym'], times: ['18:30'] },
  culture: { at: ['museum'], times: ['11:00', '15:00'] },
  dinner: { at: ['restaurant'], times: ['19:30'] },
  games: { at: ['bar', 'cafe'], times: ['19:00'] },
  coworking: { at: ['cafe'], times: ['14:00'] },
};

/** Others need time to see a Moment and come. */
const NOTICE_MS = HOUR;

/** The next usual time for an activity: on the given day, or else today or tomorrow. */
function usualStart(activity: Activity, timeZone: string, now: number, onDay?: string) {
  const today = toWallTime(now, timeZone).day;
  return (onDay ? [onDay] : [today, addDays(today, 1)])
    .flatMap((day) => CUSTOMS[activity].times.map((time) => fromWallTime({ day, time }, timeZone)))
    .find((startsAt) => startsAt >= now + NOTICE_MS && !startProblem(startsAt, now));
}

export const MOST_SUGGESTIONS = 3;

/** Each activity at its next usual time, soonest first. */
export const usualIdeas = (
  timeZone: string,
  now: number,
  wanted: { activity?: Activity; day?: string },
) =>
  (wanted.activity ? [wanted.activity] : ACTIVITIES)
    .flatMap((activity) => {
      const startsAt = usualStart(activity, timeZone, now, wanted.day);
      return startsAt === undefined ? [] : { activity, startsAt: toInstant(startsAt) };
    })
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
