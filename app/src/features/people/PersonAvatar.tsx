import type { Person } from '#core/people/contract.ts';
import { Avatar } from '@/ui/Avatar';
import { RevealRing } from '@/ui/RevealRing';

/** What an `Avatar` needs. */
export const faceOf = (person?: Person | null) => ({
  url: person?.photos[0]?.url,
  initial: person?.initial,
});

/** In a reveal ring until the two are connected. */
export function PersonAvatar({ person, size = 56 }: { person: Person; size?: number }) {
  return person.connected ? (
    <Avatar {...faceOf(person)} size={size} />
  ) : (
    <RevealRing {...faceOf(person)} size={size} crossings={person.crossings} />
  );
}
