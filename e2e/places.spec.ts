import { join } from 'node:path';
import sharp from 'sharp';
import { offset } from '#core/geo.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { PARIS } from '#dev/testing/world.ts';
import { importPlaces } from '#server/features/places/import/index.ts';
import { button, heading, sheet, shown } from './harness/locators.ts';
import { agreeToReveal } from './harness/steps.ts';
import { expect, test } from './harness/test.ts';

const { PROXIMITY_TEST_DATA } = process.env;
const extract = (town) => join(PROXIMITY_TEST_DATA ?? '', 'osm', `${town}.osm.pbf`);

const TOWNS = [
  {
    town: 'a seaside town',
    file: 'server/src/features/places/import/fixtures/seaside.osm.pbf',
    typed: 'marees',
    cafe: 'Café des Marées',
  },
  { town: 'Geneva', file: extract('geneva'), typed: 'boreal', cafe: 'Bor[eé]al' },
  { town: 'Helsinki', file: extract('helsinki-centre'), typed: 'ekberg', cafe: '.*Ekberg' },
  { town: 'Monaco', file: extract('monaco'), typed: 'starbucks', cafe: 'Starbucks' },
  { town: 'Nantes', file: extract('nantes-centre'), typed: 'flesselles', cafe: 'Café Flesselles' },
].slice(0, PROXIMITY_TEST_DATA ? undefined : 1);

/** In dark mode, nothing else on the map is drawn in the streets' colour. */
const STREET = Buffer.from('303645', 'hex');

async function streetPixels(page) {
  const screenshot = await page.screenshot({ clip: { x: 45, y: 250, width: 300, height: 300 } });
  const pixels = await sharp(screenshot).removeAlpha().raw().toBuffer();
  let count = 0;
  for (let at = 0; at < pixels.length; at += 3)
    if (STREET.compare(pixels, at, at + 3) === 0) count++;
  return count;
}

test.describe('with OpenFreeMap as the default, and out of reach', () => {
  test.use({ plainMap: false, worldOptions: { env: { MAP_TILES_URL: undefined } } });

  for (const { town, file, typed, cafe } of TOWNS) {
    test(`${town} shows its streets under the pins, and search finds its cafés`, async ({
      world,
      member,
      browse,
    }) => {
      const { centre } = await importPlaces(world.ctx.db, file);
      // With no position and no city, her map can only be there because the town is.
      const ana = await member('Ana', { homeCity: null });
      await hostMoment(world, ana, offset(centre, -50, 100));
      const page = await (
        await browse(world.url, ana, { permissions: [], colorScheme: 'dark' })
      ).newPage();
      const origins = new Set();
      page.on('request', (request) => origins.add(new URL(request.url()).origin));
      await page.goto('/');

      await expect(page.getByTestId('pin')).toBeVisible();
      await expect(shown(page, '© OpenStreetMap')).toBeVisible();
      await expect.poll(() => streetPixels(page)).toBeGreaterThan(500);
      expect([...origins]).toEqual([world.url]);

      await page.goto('/moments/new');
      await button(page, /^Place/).click();
      await page.getByLabel('Search places').fill(typed);
      await expect(button(sheet(page), new RegExp(`^${cafe}.* Café · `)).first()).toBeVisible();
    });
  }

  test('when search finds nothing, the host drops a pin on the bare map and names it', async ({
    member,
    open,
  }) => {
    const ana = await member('Ana');
    const page = await open(ana, '/moments/new', { at: PARIS });
    await button(page, /^Place/).click();
    await page.getByLabel('Search places').fill('xyzzy');
    await expect(shown(page, 'No place found. Drop a pin and give it a name.')).toBeVisible();

    const asked = page.waitForRequest(/openfreemap/);
    await button(page, 'Drop a pin').click();
    await asked;
    await page
      .getByRole('region', { name: 'Position of the pin' })
      .click({ position: { x: 40, y: 40 } });
    await expect(page.getByLabel('Place name')).toHaveValue('xyzzy');
    await page.getByLabel('Place name').clear();
    await button(page, 'Use this place').click();
    await expect(shown(page, 'This is required.')).toBeVisible();
    await page.getByLabel('Place name').fill('The green bench');
    await button(page, 'Use this place').click();
    await page.getByLabel('Title').fill('Picnic');
    await button(page, 'Publish').click();
    await agreeToReveal(page);
    await expect(heading(page, 'Picnic')).toBeVisible();

    const [{ placeName, lat, lng }] = (await ana.call('GET /moments/mine')).items;
    expect({ placeName, north: lat > PARIS.lat, west: lng < PARIS.lng }).toEqual({
      placeName: 'The green bench',
      north: true,
      west: true,
    });
  });
});
