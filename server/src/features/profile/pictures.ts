import { refusal } from '#core/contract/errors.ts';
import { inTurn } from '#core/in-turn.ts';
import { LIMITS } from '#core/limits.ts';

const LARGE = { width: 1440, height: 1440, fit: 'inside', withoutEnlargement: true } as const;
const SMALL_PX = 240;
/** All that a blurred photo knows of the clear one is a square of this many pixels a side. */
const BLUR_SOURCE_PX = 8;
const FORMATS = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];

/** A progressive picture is decoded whole, at up to 10 bytes a pixel, so big ones take turns. */
const ALONE_ABOVE_PIXELS = 5_000_000;
const alone = inTurn();

type Renditions = Record<'large' | 'small' | 'blurred', Buffer>;

const unreadable = (): never => {
  throw refusal('photo_unreadable');
};

/** Re-encodes an upload: upright, in sRGB, and with none of its metadata. */
export async function renderPhoto(upload: Buffer): Promise<Renditions> {
  // Loaded at first use, to keep an idle server small.
  const [{ default: sharp }, { fileTypeFromBuffer }] = await Promise.all([
    import('sharp'),
    import('file-type'),
  ]);
  sharp.cache(false);

  // By its first bytes, so that no other format's parser (SVG, TIFF) ever reads an upload.
  const format = (await fileTypeFromBuffer(upload).catch(unreadable))?.ext ?? '';
  if (format === 'heic') throw refusal('photo_heic');
  if (!FORMATS.includes(format)) unreadable();
  const found = await sharp(upload, { limitInputPixels: false }).metadata().catch(unreadable);
  const pixels = found.width * found.height;
  if (pixels > LIMITS.photo.pixels) throw refusal('photo_too_many_pixels');

  const reduce = () =>
    sharp(upload, { autoOrient: true, failOn: 'error' })
      .resize(LARGE)
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer()
      .catch(unreadable);
  const large = await (pixels > ALONE_ABOVE_PIXELS ? alone(reduce) : reduce());
  const small = await sharp(large).resize(SMALL_PX, SMALL_PX).jpeg().toBuffer();
  const reduced = await sharp(small).resize(BLUR_SOURCE_PX).png().toBuffer();
  const blurred = await sharp(reduced)
    .resize(SMALL_PX / 2)
    .blur(4)
    .jpeg({ quality: 90 })
    .toBuffer();
  return { large, small, blurred };
}
