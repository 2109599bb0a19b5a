import { LIMITS } from '../limits.ts';

/** Whole years since a `YYYY-MM-DD` date, on the UTC calendar. */
export function ageAt(birthDate: string, now: number): number {
  const [born, today] = [new Date(birthDate), new Date(now)];
  const years = today.getUTCFullYear() - born.getUTCFullYear();
  const since = today.getUTCMonth() - born.getUTCMonth() || today.getUTCDate() - born.getUTCDate();
  return since < 0 ? years - 1 : years;
}

export function birthDateProblem(birthDate: string, now: number) {
  const age = ageAt(birthDate, now);
  if (age < 0 || age > LIMITS.age.max) return 'implausible_birth_date';
  return age < LIMITS.age.min ? 'underage' : null;
}

export function ageBand(age: number): string {
  if (age < 25) return '18–24';
  const width = age < 40 ? 5 : 10;
  const from = age - (age % width);
  return `${from}–${from + width - 1}`;
}
