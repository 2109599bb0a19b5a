import type { PlaceSearch } from '#core/clients.ts';
import { distance, type Point } from '#core/geo.ts';
import type { Place } from '#core/places/contract.ts';
import gazetteer from '#core/places/gazetteer.json';
import { PARIS } from '#core/places/paris.ts';
import { foldWords, matchesWords, searchableWords } from '#core/places/words.ts';
import { page, type Answers } from './answers.ts';

/** With no server to look one up, every place is in the device's own time zone. */
export const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

const search = (text: string, near: Point = PARIS) =>
  gazetteer.places
    .filter(({ name }) => matchesWords(foldWords(text), searchableWords(name)))
    .sort((a, b) => distance(a, near) - distance(b, near))
    .slice(0, 10)
    .map((place) => ({ ...place, timeZone }) as Place);

export const localPlaceSearch: PlaceSearch = {
  search: (text, near) => Promise.resolve(search(text, near)),
};

export const places = {
  'GET /places': (_, { query }) => page(search(query?.q ?? '')),
  'GET /cities': () => page([{ ...PARIS, name: 'Paris', country: 'FR', countryName: 'France' }]),
  'GET /time-zone': () => ({ timeZone }),
  'GET /basemap': () => ({ kind: 'none' }),
} satisfies Answers;
