import type { About } from './contract.ts';

/** A field added later needs no migration: profiles stored without it take its value from here. */
export const EMPTY_ABOUT: About = {
  firstName: '',
  bio: '',
  interests: [],
  languages: [],
  newInTown: false,
};

export const readAbout = (stored: string): About => ({
  ...EMPTY_ABOUT,
  ...(JSON.parse(stored) as Partial<About>),
});

export const photoUrl = (id: string) => `/api/photos/${id}`;
