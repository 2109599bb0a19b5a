import { array, mixed, number, object, string, type ObjectSchema } from 'yup';
import type { SpokenLanguage } from '#core/languages.ts';
import { LIMITS } from '#core/limits.ts';
import { ACTIVITIES } from '#core/moments/activities.ts';
import { ACCEPTANCES, AUDIENCES, SPOTS } from '#core/moments/capacity.ts';
import type { Moment, MomentDraft, Venue } from '#core/moments/contract.ts';
import { startProblem, TIMING, type Span } from '#core/moments/timing.ts';
import { fromWallTime, type WallTime } from '#core/moments/wall-time.ts';
import { MINUTE, toInstant } from '#core/time.ts';
import type { PickedPlace } from '@/features/places/PinDrop';
import { textRule } from '@/ui/text-rule';
import { deviceZone } from '../days';

const HALF_HOUR = 30 * MINUTE;

/** The first round half hour that leaves others half an hour to come. */
export const defaultStart = (now: number) => (Math.ceil(now / HALF_HOUR) + 1) * HALF_HOUR;

export const zoneOf = (place: PickedPlace | null) => place?.timeZone ?? deviceZone();

/** The contract's draft, but for its place and times, so that a field added there is missed here. */
export interface MomentValues extends Required<Omit<MomentDraft, keyof Venue | keyof Span>> {
  place: PickedPlace | null;
  /** `null` until the host chooses one, so that the proposed start follows the place's zone. */
  start: WallTime | null;
  lengthMs: number;
  /** The last edition's guests who are asked again. */
  personIds: string[];
}

export const momentSchema = (now: () => number): ObjectSchema<MomentValues> =>
  object({
    activity: string().oneOf(ACTIVITIES).required(),
    /** Left empty, the activity's own is used. */
    title: textRule(LIMITS.text.title),
    description: textRule(LIMITS.text.description),
    place: mixed<PickedPlace>().defined().nullable().test('chosen', 'place_required', Boolean),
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
    personIds: array(string().defined()).defined(),
  });

export const BLANK: MomentValues = {
  activity: 'coffee',
  title: '',
  description: '',
  place: null,
  start: null,
  lengthMs: TIMING.length.defaultMs,
  spots: SPOTS.default,
  acceptance: 'auto',
  audience: 'public',
  language: null,
  personIds: [],
};

export function valuesOf(moment: Moment): MomentValues {
  const { activity, title, description = '', spots, acceptance, audience, language } = moment;
  const { placeName: name, lat, lng, timeZone } = moment;
  const lengthMs = Date.parse(moment.endsAt) - Date.parse(moment.startsAt);
  const choices = { activity, title, description, spots, acceptance, audience, language };
  return { ...BLANK, ...choices, place: { name, lat, lng, timeZone }, lengthMs };
}

/** From values that passed the schema. `proposed` fills in what the host left alone. */
export function draftOf(
  values: MomentValues,
  proposed: { title: string; startsAt: number },
): MomentDraft {
  const { place, start, lengthMs, title, personIds, ...choices } = values;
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
