import { fork } from 'node:child_process';
import { distance, METRES_PER_DEGREE, type Point } from '#core/geo.ts';
import { LANGUAGES, type Language } from '#core/languages.ts';
import type { City as NamedCity } from '#core/places/contract.ts';
import { foldWords, matchesWords } from '#core/places/words.ts';
import type { PackedCities } from './pack.ts';

type City = Omit<NamedCity, 'countryName'>;

const RESULTS = 10;
/** Cities are read largest first, so those past this many would seldom have been shown. */
const MOST_READ = 2000;
const AROUND_M = 50_000;

let loading: Promise<PackedCities> | undefined;

function loadCities() {
  loading ??= new Promise<PackedCities>((resolve, reject) => {
    fork(`${import.meta.dirname}/pack.ts`, { serialization: 'advanced' })
      .once('message', (packed) => resolve(packed as PackedCities))
      .once('error', reject)
      .once('close', () => reject(new Error('The city list could not be read.')));
  }).catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

const toTenMetres = (degrees: number) => Math.round(degrees * 1e4) / 1e4;

function unpack({ lines, lineStarts, lats, lngs, populations }: PackedCities, at: number) {
  const line = lines.toString('utf8', lineStarts[at]! + 1, lineStarts[at + 1]! - 1);
  const [words = '', name = '', country = '', region] = line.split('\t');
  const city: City = { name, country, lat: toTenMetres(lats[at]!), lng: toTenMetres(lngs[at]!) };
  if (region) city.region = region;
  return { city, words: words.split(' '), population: populations[at]! + 1 };
}

function* citiesWithWord(cities: PackedCities, prefix: string) {
  const { lines, lineStarts } = cities;
  for (let at = 0; ; at++) {
    const found = lines.indexOf(` ${prefix}`, lineStarts[at]);
    if (found < 0) return;
    while (lineStarts[at + 1]! <= found) at++;
    yield unpack(cities, at);
  }
}

const countryNames: Partial<Record<Language, Intl.DisplayNames>> = {};

export const countryName = (country: string, language: Language) =>
  (countryNames[language] ??= new Intl.DisplayNames(language, { type: 'region' })).of(country) ??
  country;

const whereabouts = ({ country, region }: City) =>
  foldWords(
    [country, region, ...LANGUAGES.map((language) => countryName(country, language))].join(' '),
  );

function citiesNamed(cities: PackedCities, typed: string[], where: string[], near?: Point) {
  const longest = typed.reduce((a, b) => (b.length >= a.length ? b : a));
  return citiesWithWord(cities, longest)
    .filter(({ words }) => matchesWords(typed, words))
    .take(MOST_READ)
    .filter(({ city }) => where.length === 0 || matchesWords(where, whereabouts(city)))
    .map(({ city, words, population }) => {
      const fit = typed.every((word) => words.includes(word)) ? 4 : 1;
      const metres = near ? distance(city, near) : 0;
      return { city, weight: (fit * population) / (metres + AROUND_M) };
    });
}

/** A city's pull falls with distance, so that its own districts and suburbs come after it. */
function citiesAround(cities: PackedCities, near: Point) {
  return cities.lats
    .keys()
    .filter((at) => Math.abs(cities.lats[at]! - near.lat) * METRES_PER_DEGREE < AROUND_M)
    .filter((at) => distance({ lat: cities.lats[at]!, lng: cities.lngs[at]! }, near) < AROUND_M)
    .map((at) => unpack(cities, at))
    .map(({ city, population }) => ({
      city,
      weight: population / (distance(city, near) + 2000) ** 3,
    }));
}

const heaviest = (found: Iterable<{ city: City; weight: number }>) =>
  [...found]
    .sort((a, b) => b.weight - a.weight)
    .slice(0, RESULTS)
    .map(({ city }) => city);

/** Last words that fit no city's name may give its country or region, as in "Paris, TX". */
export async function searchCities(text: string, near?: Point): Promise<City[]> {
  if (!text) return near ? heaviest(citiesAround(await loadCities(), near)) : [];
  const typed = foldWords(text);
  for (let split = typed.length; split > 0 && split >= typed.length - 2; split--) {
    const found = heaviest(
      citiesNamed(await loadCities(), typed.slice(0, split), typed.slice(split), near),
    );
    if (found.length > 0) return found;
  }
  return [];
}
