import { z } from 'zod';
import { fitsLength, showsSomething } from '../text.ts';

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });

const WITH_OR_WITHOUT_SECONDS = [null, z.TimePrecision.Minute].map(
  (precision) => z.regexes.datetime({ offset: true, precision }).source,
);
/** Years 1000 to 2999: an offset can push year 9999 past what the format can write. */
export const instant = z
  .string()
  .regex(
    new RegExp(`^(?=[12])(?:${WITH_OR_WITHOUT_SECONDS.join('|')})`),
    'must be an ISO 8601 instant with its offset',
  )
  .meta({ format: 'date-time' });
export const day = z.iso.date();

export const lat = z.number().min(-90).max(90);
export const lng = z.number().min(-180).max(180);

const queryNumber = (range: z.ZodNumber) =>
  z.preprocess((value: number | string) => Number(value), range);
export const queryPoint = z.object({ lat: queryNumber(lat), lng: queryNumber(lng) });

/** PostgreSQL stores no NUL, and half a surrogate pair would not come back as it was sent. */
const storable = (value: string) => !value.includes('\0') && value.isWellFormed();

/** What a member typed: trimmed, and at most so many characters as people count them. */
export const text = (most: number) =>
  z
    .string()
    .trim()
    .refine(storable, 'invalid')
    .refine((value) => fitsLength(value, most), 'too_long')
    .meta({ description: `At most ${most} characters.` });

export const requiredText = (most: number) =>
  text(most).min(1, 'required').refine(showsSomething, 'required');

export const paged = z.object({ cursor: z.string().max(512).optional() });

export const list = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });
