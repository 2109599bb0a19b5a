import { boxAround, distance, type Point } from '#core/geo.ts';
import { LANGUAGES, type Language } from '#core/languages.ts';
import { foldWords, matchesWords } from '#core/places/words.ts';
import type { CityIndex, ListedCity } from './city-index.ts';

const RESULTS = 10;
const AROUND_M = 30_000;

const countryNames: Partial<Record<Language, Intl.DisplayNames>> = {};

export const countryName = (country: string, language: Language) =>
  (countryNames[language] ??= new Intl.DisplayNames(language, { type: 'region' })).of(country) ??
  country;

const whereabouts = ({ country, region }: ListedCity) =>
  foldWords(
    [country, region, ...LANGUAGES.map((language) => countryName(country, language))].join(' '),
  );

const heaviest = (cities: ListedCity[], weigh: (city: ListedCity) => number) =>
  cities
    .map((city) => ({ city, weight: weigh(city) }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, RESULTS)
    .map(({ city }) => city);

function citiesNamed(index: CityIndex, typed: string[], where: string[], near?: Point) {
  const cities = index
    .named(typed)
    .filter((city) => where.length === 0 || matchesWords(where, whereabouts(city)));
  return heaviest(cities, (city) => {
    const fit = foldWords(city.name).join() === typed.join() ? 4 : 1;
    return (fit * city.population) / (AROUND_M + (near ? distance(city, near) : 0));
  });
}

/** A city's pull falls with distance: it comes before its districts, and after a suburb's own name. */
const citiesAround = (index: CityIndex, near: Point) =>
  heaviest(
    index.within(boxAround(near, AROUND_M)),
    (city) => city.population / (distance(city, near) + 2000) ** 3,
  );

/** Last words that fit no city's name may give its country or region, as in "Paris, TX". */
export function searchCities(index: CityIndex, text: string, near?: Point): ListedCity[] {
  if (!text) return near ? citiesAround(index, near) : [];
  const typed = foldWords(text);
  for (let split = typed.length; split > 0 && split >= typed.length - 2; split--) {
    const found = citiesNamed(index, typed.slice(0, split), typed.slice(split), near);
    if (found.length > 0) return found;
  }
  return [];
}
