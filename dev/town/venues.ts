import type { Transport } from '#core/clients.ts';
import { distance, offset, type Point } from '#core/geo.ts';
import type { PlaceCategory } from '#core/places/categories.ts';
import type { Place } from '#core/places/contract.ts';

export type Venue = Omit<Place, 'timeZone'>;

/** The town's plan, in metres north and east of the visitor. Most of it fits a phone's first map. */
// prettier-ignore
const PLAN: [name: string, category: PlaceCategory, northM: number, eastM: number][] = [
  ['Café Mimosa', 'cafe', 190, 230], ['Café Lumen', 'cafe', -420, -330], ['Café Pistache', 'cafe', 620, -640],
  ['Café Tandem', 'cafe', -260, 820], ['Café Bonjour', 'cafe', -14, -14],
  ['Bar Zéphyr', 'bar', -230, 370], ['Bar Domino', 'bar', 430, 60], ['Bar Luna', 'bar', -760, 560],
  ['Cantine Olive', 'restaurant', 60, -430], ['Bistro Marcel', 'restaurant', 380, 720], ['Trattoria Nina', 'restaurant', -180, -900],
  ['Parc Bellevue', 'park', 340, -290], ['Jardin Magnolia', 'park', -520, 130],
  ['Studio Tempo', 'gym', 20, 520], ['Gym Altitude', 'gym', -700, -620],
  ['Galerie Prisme', 'museum', 800, 330],
];

const WALK_M = 1000;
/** With this many cafés within a walk, the town's own places have been imported. */
const REAL_TOWN_CAFES = 5;

/** Where the residents spend their days: the real places of an imported town, or made-up ones. */
export async function findVenues(
  centre: Point,
  call: Transport['call'],
  addPlaces: (places: Venue[]) => Promise<unknown>,
): Promise<Venue[]> {
  const planned = PLAN.map(([name, category, northM, eastM]) => ({
    name,
    category,
    address: 'Simulation',
    ...offset(centre, northM, eastM),
  }));
  async function around({ lat, lng }: Point, category?: PlaceCategory) {
    const { items } = await call('GET /places', { query: { lat, lng, category } });
    return items.filter((place) => distance(place, centre) < WALK_M);
  }

  if ((await around(centre, 'cafe')).length < REAL_TOWN_CAFES) {
    await addPlaces(planned);
    return planned;
  }
  const venues: Venue[] = [];
  for (const spot of planned) {
    const real = [...(await around(spot, spot.category)), ...(await around(centre))];
    const unused = real.find(({ name }) => venues.every((venue) => venue.name !== name));
    venues.push({ ...(unused ?? real[0]!), category: spot.category });
  }
  return venues;
}

export const venuesOf = (venues: Venue[], category: PlaceCategory) =>
  venues.filter((venue) => venue.category === category);
