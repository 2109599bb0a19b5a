import type { Person } from './contract.ts';

/** What to call someone: their first name once it is revealed, and until then their initial. */
export const nameOf = ({ firstName, initial }: Pick<Person, 'firstName' | 'initial'>) =>
  firstName ?? `${initial}.`;
