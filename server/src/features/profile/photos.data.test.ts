import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import sharp from 'sharp';
import { useWorld } from '#dev/testing/world.ts';

const world = useWorld();
const folder = join(process.env.PROXIMITY_TEST_DATA, 'photos');

async function served(name) {
  const member = await world.member({ onboarded: false });
  const file = { bytes: readFileSync(join(folder, name)), type: `image/${extname(name).slice(1)}` };
  const { url } = await member.call('POST /me/photos', { file });
  const fetchSize = async (size) =>
    Buffer.from(await (await member.fetch(`${url}?size=${size}`)).arrayBuffer());
  return [await fetchSize('large'), await fetchSize('small')];
}

/** The mean difference of two pictures' pixels, out of 255. */
async function difference(...pictures) {
  const [a, b] = await Promise.all(
    pictures.map((picture) => sharp(picture).resize(24, 24, { fit: 'fill' }).raw().toBuffer()),
  );
  return a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;
}

test.each(readdirSync(folder).filter((name) => !name.endsWith('.heic')))(
  '%s comes out as an sRGB JPEG with no metadata',
  async (name) => {
    for (const bytes of await served(name)) {
      const found = await sharp(bytes).metadata();
      expect(found).toMatchObject({ format: 'jpeg', space: 'srgb' });
      expect(
        ['exif', 'icc', 'iptc', 'xmp', 'orientation', 'gainMap'].filter((part) => found[part]),
      ).toEqual([]);
    }
  },
);

test.each([2, 3, 4, 5, 6, 7, 8])('orientation %i comes out upright', async (orientation) => {
  const name = `orientation-${orientation}.jpg`;
  const upright = join(folder, 'orientation-1.jpg');
  expect(await difference(join(folder, name), upright)).toBeGreaterThan(15);
  expect(await difference((await served(name))[0], upright)).toBeLessThan(3);
});

test('a HEIC is refused by name', async () => {
  await expect(served('gps-iphone.heic')).rejects.toMatchObject({
    status: 415,
    message: expect.stringContaining('HEIC'),
  });
});
