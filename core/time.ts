/** Durations in milliseconds. Every instant in the code is epoch milliseconds. */
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (at: number) => new Date(at).toISOString();

/** `YYYY-MM-DD` on the UTC calendar. */
export const toDay = (at: number) => toInstant(at).slice(0, 10);
