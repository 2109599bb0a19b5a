import type { Person } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { nextTier } from '#core/people/tiers.ts';
import { i18n } from '@/i18n/i18n';

/** "34 years old" for a Connection, and otherwise "30–34 years old". */
export const ageOf = ({ age, ageBand }: Person): string =>
  i18n.t('people.age', { age: age ?? ageBand });

/** "Noor · 30–34". A word joiner keeps the line from breaking after the dash. */
export const nameAndAge = (person: Person) =>
  `${nameOf(person)} · ${person.age ?? person.ageBand.replace('–', '–\u2060')}`;

/** What the next crossings will show, such as "2 more crossings to see their name". */
export function nextReveal({ connected, crossings, tier, firstName }: Person): string | undefined {
  const next = nextTier(Math.max(crossings, tier, 1));
  if (connected || !next) return undefined;
  const hidden = tier < 3 ? (firstName ? 'interests' : 'name') : 'bio';
  return i18n.t(`people.reveal.${hidden}`, { count: next - crossings });
}
