import { LOCALES } from '#core/languages.ts';

/** `value` is `YYYY-MM-DD` or `HH:mm`. It is empty when `problem`, an error code, says why not. */
interface Reading {
  value: string;
  problem?: string;
}

const refuse = (problem: string): Reading => ({ value: '', problem });
const twoDigits = (number: number) => String(number).padStart(2, '0');

/** Without case, accents, wide digits or the invisible marks of a paste. */
const plain = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase();

const NAMED_HOURS = new Map([
  ['noon', '12'],
  ['midi', '12'],
  ['midnight', '0'],
  ['minuit', '0'],
]);
const TIME = /^(\d\d?)(?:[:.,]|h|heures?)?(\d\d)?(?::00|min)?(?:([ap])\.?m?\.?)?$/;

/** Reads "19:30", "19h30", "1930", "19", "7.30 pm" or "midi". */
export function readTime(typed: string): Reading {
  const text = plain(typed).replace(/\s/g, '');
  const [, hours, minutes = '00', half] = TIME.exec(NAMED_HOURS.get(text) ?? text) ?? [];
  if (!hours) return refuse('unreadable_time');
  const hour = Number(hours);
  if (hour > (half === 'a' ? 12 : 23) || Number(minutes) > 59) return refuse('no_such_time');
  return { value: `${twoDigits(half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour)}:${minutes}` };
}

/** From 1, for a name or the start of one in any of the app's languages; else 0. "jui" fits two. */
function monthNamed(word: string) {
  const months = Array.from({ length: 12 }, (_, at) => at + 1).filter((month) =>
    Object.values(LOCALES).some((locale) =>
      plain(new Date(2001, month - 1, 15).toLocaleString(locale, { month: 'long' })).startsWith(
        word,
      ),
    ),
  );
  return months.length === 1 ? months[0]! : 0;
}

const isNumber = (part: string) => /^\d+$/.test(part);

/** The day, the month and the year, from whichever order leaves no doubt. */
function partsOf(text: string) {
  const spaced = text
    .replace(/^(\d\d)(\d\d)(\d\d|\d{4})$/, '$1 $2 $3')
    .replace(/(\d)(?:st|nd|rd|th|er)\b(?: of\b)?/, '$1');
  const [first = '', second = '', third = '', ...more] = spaced.match(/\d+|\p{L}+/gu) ?? [];
  if (more.length > 0) return [];
  if (!isNumber(first)) return [second, first, third];
  return first.length === 4 ? [third, second, first] : [first, second, third];
}

/** Reads "23/04/1990", "23041990", "23 avril 1990", "April 23rd, 1990" or "1990-04-23". */
export function readDate(typed: string): Reading {
  const [days = '', months = '', year = ''] = partsOf(plain(typed).trim());
  if (!isNumber(days) || !isNumber(year)) return refuse('unreadable_date');
  const [day, month] = [Number(days), isNumber(months) ? Number(months) : monthNamed(months)];
  if (month === 0) return refuse('unreadable_date');
  if (year.length !== 4) return refuse('short_year');
  if (month > 12 && day <= 12) return refuse('month_first');
  const value = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return new Date(`${value}T00:00Z`).getUTCDate() === day ? { value } : refuse('no_such_date');
}
