import { mixed, number, object, string, type InferType } from 'yup';
import type { SpokenLanguage } from '#core/languages.ts';
import { LIMITS } from '#core/limits.ts';
import { ACTIVITIES } from '#core/moments/activities.ts';
import { ACCEPTANCES, AUDIENCES, SPOTS } from '#core/moments/capacity.ts';
import type { Moment, MomentDraft } from '#core/moments/contract.ts';
import { startProblem, TIMING } from '#core/moments/timing.ts';
import { fromWallTime, toWallTime, type WallTime } from '#core/moments/wall-time.ts';
import { fitsLength } from '#core/text.ts';
import { DAY, MINUTE, toInstant } from '#core/time.ts';
import type { PickedPlace } from '@/features/places/PlacePicker';
import { addDays } from '../days';

const HALF_HOUR = 30 * MINUTE;
const WEEK_DAYS = 7;

/** The first round half hour that leaves others half an hour to come. */
export const defaultStart = (now: number) => (Math.ceil(now / HALF_HOUR) + 1) * HALF_HOUR;

export const zoneOf = (place: PickedPlace | null) =>
  place?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

export const momentSchema = (now: () => number) =>
  object({
    activity: string().oneOf(ACTIVITIES).required(),
    /** Left empty, the activity's own is used. */
    title: string()
      .defined()
      .test('length', 'too_long', (title) => fitsLength(title.trim(), LIMITS.text.title)),
    place: mixed<PickedPlace>().defined().nullable().test('chosen', 'place_required', Boolean),
    /** `null` until the host chooses one, so that the proposed start follows the place's zone. */
    start: mixed<WallTime>()
      .defined()
      .nullable()
      .test('timing', (start, { parent, createError }) => {
        if (!start) return true;
        if (!start.time) return createError({ message: 'required' });
        const { place } = parent as { place: PickedPlace | null };
        const message = startProblem(fromWallTime(start, zoneOf(place)), now());
        return !message || createError({ message });
      }),
    lengthMs: number()
      .required()
      .min(TIMING.length.minMs, 'bad_length')
      .max(TIMING.length.maxMs, 'bad_length'),
    spots: number().required().min(SPOTS.min, 'out_of_range').max(SPOTS.max, 'out_of_range'),
    acceptance: string().oneOf(ACCEPTANCES).required(),
    audience: string().oneOf(AUDIENCES).required(),
    language: string<SpokenLanguage>().defined().nullable(),
  });

export type MomentValues = InferType<ReturnType<typeof momentSchema>>;

export const BLANK: MomentValues = {
  activity: 'coffee',
  title: '',
  place: null,
  start: null,
  lengthMs: TIMING.length.defaultMs,
  spots: SPOTS.default,
  acceptance: 'auto',
  audience: 'public',
  language: null,
};

export function valuesOf(moment: Moment): MomentValues {
  const { activity, title, spots, acceptance, audience, language, lat, lng, timeZone } = moment;
  const place = { name: moment.placeName, lat, lng, timeZone };
  const lengthMs = Date.parse(moment.endsAt) - Date.parse(moment.startsAt);
  return { activity, title, place, start: null, lengthMs, spots, acceptance, audience, language };
}

/** The same time on the same weekday, in the first week after the Moment's that is still to come. */
export function nextWeekly(
  { startsAt, timeZone }: Pick<Moment, 'startsAt' | 'timeZone'>,
  now: number,
) {
  const first = Date.parse(startsAt);
  const weeks = Math.max(1, Math.ceil((now - first) / (WEEK_DAYS * DAY)));
  const { day, time } = toWallTime(first, timeZone);
  return fromWallTime({ day: addDays(day, weeks * WEEK_DAYS), time }, timeZone);
}

/** From values that passed the schema. `proposed` fills in what the host left alone. */
export function draftOf(
  values: MomentValues,
  proposed: { title: string; startsAt: number },
): MomentDraft {
  const { place, start, lengthMs, title, ...choices } = values;
  const { name, lat, lng, timeZone } = place as PickedPlace;
  const startsAt = start ? fromWallTime(start, timeZone) : proposed.startsAt;
  return {
    ...choices,
    title: title.trim() || proposed.title,
    placeName: name,
    lat,
    lng,
    startsAt: toInstant(startsAt),
    endsAt: toInstant(startsAt + lengthMs),
  };
}
