import { LOCALES } from '#core/languages.ts';
import { DAY, HOUR, MINUTE, SECOND } from '#core/time.ts';
import { currentLanguage, i18n } from './i18n';

/** Epoch milliseconds, or an ISO instant as the API gives it. */
type Instant = number | string;

export const currentLocale = () => LOCALES[currentLanguage()];

const STYLES = {
  clock: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  digits: { year: 'numeric', month: '2-digit', day: '2-digit' },
  thisYear: { weekday: 'short', day: 'numeric', month: 'short' },
  spelled: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formats = new Map<string, Intl.DateTimeFormat>();

function makeFormat(locale: string, options: Intl.DateTimeFormatOptions, timeZone?: string) {
  try {
    return new Intl.DateTimeFormat(locale, { ...options, timeZone });
  } catch {
    // Hermes refuses a few valid zones. The device's own is right for anything nearby.
    return new Intl.DateTimeFormat(locale, options);
  }
}

function format(style: keyof typeof STYLES, at: Instant, timeZone?: string) {
  const locale = currentLocale();
  // A format keeps the zone that the device had when it was made, and phones travel.
  const key = `${locale} ${style} ${timeZone ?? new Date().getTimezoneOffset()}`;
  const made = formats.get(key) ?? makeFormat(locale, STYLES[style], timeZone);
  formats.set(key, made);
  const text = made.format(new Date(at));
  // French says "1er mars", which Intl does not.
  return currentLanguage() === 'fr' ? text.replace(/\b1(?=\s)/, '1er') : text;
}

/** "19:00". Without a zone, here and below, the device's is used. */
export const clockTime = (at: Instant, timeZone?: string) => format('clock', at, timeZone);

/** The calendar day of an instant, as `YYYY-MM-DD`. */
export const dayOf = (at: Instant, timeZone?: string) =>
  format('digits', at, timeZone).split('/').reverse().join('-');

/** "23 April 1990", from `YYYY-MM-DD`. */
export const fullDate = (day: string) => format('full', day, 'UTC');

/** "today", "tomorrow", "yesterday" or "Sun 28 Mar", from `YYYY-MM-DD`. */
export function dayName(
  day: string,
  now: number,
  timeZone?: string,
  style: 'thisYear' | 'spelled' = 'thisYear',
): string {
  const today = dayOf(now, timeZone);
  const ahead = (Date.parse(day) - Date.parse(today)) / DAY;
  const near = (['yesterday', 'today', 'tomorrow'] as const)[ahead + 1];
  if (near) return i18n.t(`common.time.${near}`);
  return day.slice(0, 4) === today.slice(0, 4) ? format(style, day, 'UTC') : fullDate(day);
}

/** "Tomorrow" or "Sunday 28 March", for a heading, from `YYYY-MM-DD`. */
export const dayTitle = (day: string, now: number, timeZone?: string) =>
  capitalize(dayName(day, now, timeZone, 'spelled'));

/** "tomorrow 19:00". */
export const dayAndTime = (at: Instant, now: number, timeZone?: string): string =>
  i18n.t('common.time.dayAt', {
    day: dayName(dayOf(at, timeZone), now, timeZone),
    time: clockTime(at, timeZone),
  });

/** "25 s", "45 min", "2 h" or "1 h 30". */
export function duration(ms: number): string {
  if (ms < MINUTE) return i18n.t('common.time.seconds', { seconds: Math.ceil(ms / SECOND) });
  const total = Math.round(ms / MINUTE);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return i18n.t('common.time.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.time.hours', { hours });
  return i18n.t('common.time.hoursMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}

/** "in 20 min", "now" or "5 min ago" within the hour; otherwise "tomorrow 19:00". */
export function when(at: Instant, now: number, timeZone?: string): string {
  const ahead = new Date(at).getTime() - now;
  const gap = Math.abs(ahead);
  if (gap >= HOUR) return dayAndTime(at, now, timeZone);
  if (gap < MINUTE) return i18n.t(ahead < 0 ? 'common.time.justNow' : 'common.time.now');
  return i18n.t(ahead < 0 ? 'common.time.ago' : 'common.time.in', { duration: duration(gap) });
}

/** For any of the above at the start of a line. */
export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
