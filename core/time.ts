/** Durations in milliseconds. Every instant in the code is epoch milliseconds. */
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (at: number) => new Date(at).toISOString();

/** Whole days since 1970 on the UTC calendar: how tables store a day. */
export const dayNumber = (at: number) => Math.floor(at / DAY);

/** `YYYY-MM-DD` on the UTC calendar. */
export const toDay = (at: number) => toInstant(at).slice(0, 10);

export const addDays = (day: string, days: number) => toDay(Date.parse(day) + days * DAY);
