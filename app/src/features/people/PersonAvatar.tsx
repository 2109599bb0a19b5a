import type { Person } from '#core/people/contract.ts';
import { Avatar } from '@/ui/Avatar';
import { RevealRing } from '@/ui/RevealRing';

/** In a reveal ring until the two are connected. */
export function PersonAvatar({ person, size = 56 }: { person: Person; size?: number }) {
  const face = { url: person.photos[0]?.url, initial: person.initial, size };
  return person.connected ? (
    <Avatar {...face} />
  ) : (
    <RevealRing {...face} crossings={person.crossings} />
  );
}
