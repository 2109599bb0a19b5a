import type { PlaceCategory } from '#core/places/categories.ts';
import { foldWords } from '#core/places/words.ts';

/** What people call each column, the surest name first. */
const HEADINGS = {
  name: 'name nom placename nomdulieu venuename title titre place lieu venue label libelle',
  lat: 'lat latitude y',
  lng: 'lng lon longitude long x',
  position:
    'coordinates coordonnees coordonneesgps coords latlng latlon latlong latitudelongitude geopoint geopoint2d gps wkt position',
  category: 'category categorie amenity leisure tourism type kind',
  address: 'address adresse street rue addrstreet city ville commune',
  id: 'id identifiant ref',
};
export type Field = keyof typeof HEADINGS;

/** Which of these headings holds each field. A unit in brackets, as in "Latitude (°)", is ignored. */
export function findFields(headings: string[]): Partial<Record<Field, number>> {
  const folded = headings.map((heading) => foldWords(heading.replace(/[([].*/, '')).join(''));
  return Object.fromEntries(
    Object.entries(HEADINGS).flatMap(([field, names]) => {
      const name = names.split(' ').find((known) => folded.includes(known));
      return name ? [[field, folded.indexOf(name)]] : [];
    }),
  );
}

const KINDS: [PlaceCategory, string][] = [
  ['cafe', 'cafe coffee coffeeshop tea tearoom cafeteria'],
  ['bar', 'bar pub brewery'],
  ['restaurant', 'restaurant resto bistro bistrot brasserie pizzeria'],
  ['park', 'park parc garden jardin'],
  ['gym', 'gym gymnase fitness sport piscine'],
  ['museum', 'museum musee gallery galerie'],
];
const CATEGORY_OF_WORD = new Map(
  KINDS.flatMap(([category, words]) => words.split(' ').map((word) => [word, category] as const)),
);

/** Reads "Cafés", "coffee shop" or "Salle de sport". */
export const readCategory = (text: string): PlaceCategory =>
  foldWords(text)
    .map((word) => CATEGORY_OF_WORD.get(word.replace(/s$/, '')))
    .find(Boolean) ?? 'other';
