import { Avatar, Style } from '@dicebear/core/lite';
import openPeeps from '@dicebear/styles/open-peeps.json' with { type: 'json' };
import sharp from 'sharp';
import type { Character } from './cast.ts';

/** Open Peeps, by Pablo Stanley, is in the public domain (CC0 1.0). */
const style = new Style<unknown>(openPeeps);

const MAY_HAVE_BEARD = /^(short|noHair|flatTop|pomp|turban|grayShort|shaved[23])/;

/** A PNG portrait. */
export async function drawFace([name, hair]: Character) {
  const avatar = new Avatar(style, {
    seed: name,
    size: 400,
    headVariant: hair,
    expressionVariant: { smile: 3, cute: 3, calm: 1 },
    accessoriesVariant: ['glasses', 'glasses2', 'glasses3', 'glasses4'],
    facialHairVariant: ['chin', 'full', 'full2', 'goatee1'],
    facialHairProbability: MAY_HAVE_BEARD.test(hair) ? 45 : 0,
    maskProbability: 0,
    backgroundColor: ['#bfe0d9', '#fbdcae', '#f4c7b8', '#c9d8f0', '#d8e5b8', '#e3d1ec'],
    clothingColor: ['#0b7268', '#f2a33a', '#d9694f', '#4d6fb0', '#fbf7f1'],
  });
  return new Uint8Array(await sharp(Buffer.from(avatar.toString())).png().toBuffer());
}
