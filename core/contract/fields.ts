import { z } from 'zod';
import { fitsLength } from '../text.ts';

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });

/** Years 1000 to 2999: an offset can push year 9999 past what the format can write. */
export const instant = z.iso.datetime({ offset: true }).regex(/^[12]/, 'out_of_range');
export const day = z.iso.date();

export const lat = z.number().min(-90).max(90);
export const lng = z.number().min(-180).max(180);

/** A number in a query string. An empty value is missing, not zero. */
export const queryNumber = (range: z.ZodNumber) =>
  z.preprocess((value: number | string) => (value === '' ? undefined : Number(value)), range);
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

export const requiredText = (most: number) => text(most).min(1, 'required');

export const paged = z.object({ cursor: z.string().max(512).optional() });

export const list = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });
