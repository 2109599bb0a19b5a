import type { Person } from '#core/people/contract.ts';

/** The first name once it is revealed, and until then the initial. */
export const nameOf = ({ firstName, initial }: Pick<Person, 'firstName' | 'initial'>) =>
  firstName ?? `${initial}.`;
