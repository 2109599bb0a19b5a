import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { boxAround, type Box, type Point } from '#core/geo.ts';
import { OperatorError } from '#server/operator-error.ts';
import { openCityIndex } from '../cities/city-index.ts';
import { searchCities } from '../cities/search.ts';
import { BadRow, readPair } from './lists/degrees.ts';
import { inBox } from './shapes.ts';

async function findCentre(around: string, covered?: Box): Promise<Point & { name: string }> {
  if (/^[-+]?\d+[.,°]/.test(around)) {
    try {
      return { name: around, ...readPair(around) };
    } catch (error) {
      throw error instanceof BadRow ? new OperatorError(`In --around, ${error.message}.`) : error;
    }
  }
  const middle = covered && {
    lat: (covered.south + covered.north) / 2,
    lng: (covered.west + covered.east) / 2,
  };
  await using folder = await mkdtempDisposable(join(tmpdir(), 'proximity-'));
  using index = await openCityIndex(folder.path);
  const cities = searchCities(index, around, middle);
  const city = cities.find(({ lng, lat }) => covered && inBox(covered, lng, lat)) ?? cities[0];
  if (!city) {
    throw new OperatorError(
      `No city is called "${around}". Give its position, as in --around 46.204,6.143`,
    );
  }
  return { ...city, name: `${city.name}, ${city.country}` };
}

/** The square around a city or a `lat,lng`. Of namesakes, the one that the file covers is meant. */
export async function squareAround(around: string, radiusKm: number, covered?: Box) {
  if (!(radiusKm > 0)) throw new OperatorError('--radius takes a number of kilometres above 0.');
  const { name, ...centre } = await findCentre(around.trim(), covered);
  const box = boxAround(centre, radiusKm * 1000);
  return { box, description: ` within ${radiusKm} km of ${name}` };
}
