import type { Point } from '#core/geo.ts';

/** What is wrong with one row, said to the operator. */
export class BadRow extends Error {}

const AXES = {
  latitude: { most: 90, positive: 'N', negative: 'S', example: '48.8566' },
  /** O is the French "ouest". */
  longitude: { most: 180, positive: 'E', negative: 'WO', example: '2.3522' },
};

const NUMBER = String.raw`(\d+\.?\d*(?:E[-+]?\d+)?|\.\d+)`;
const DEGREES = new RegExp(
  `^([-+NSEWO]?) ?${NUMBER} ?(?:° ?(?:${NUMBER} ?' ?(?:${NUMBER} ?(?:"|'') ?)?)?)?([NSEWO]?)$`,
);

/** Reads `48.8566`, `48,8566`, `48.8566° N` and `48°51′24″N`. */
export function readDegrees(text: string, axis: keyof typeof AXES): number {
  const { most, positive, negative, example } = AXES[axis];
  if (!text) throw new BadRow(`the ${axis} is missing`);
  const plain = text
    .toUpperCase()
    .replace(/^'/, '')
    .replace(/[−–]/, '-')
    .replace('º', '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/, '"')
    .normalize('NFKC')
    .replaceAll(',', '.');
  const [, before = '', degrees, minutes = '0', seconds = '0', after = ''] =
    DEGREES.exec(plain) ?? [];
  const sign = before + after;
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const signFits = sign.length <= 1 && `+-${positive}${negative}`.includes(sign);
  if (!(size <= most) || !signFits || Number(minutes) >= 60 || Number(seconds) >= 60) {
    throw new BadRow(
      `the ${axis} "${text}" is not degrees from -${most} to ${most}, such as ${example}`,
    );
  }
  return sign && `-${negative}`.includes(sign) ? -size : size;
}

/** Reads both from one cell: latitude first as maps copy them, or WKT's `POINT (lng lat)`. */
export function readPair(text: string): Point {
  const wkt = /^POINT ?Z? ?\( ?(\S+) ([^ )]+)[^)]*\)$/i.exec(text);
  const bare = text.replace(/^\((.*)\)$/, '$1');
  const [lat, lng] = wkt
    ? [wkt[2], wkt[1]]
    : ([/ ?; ?/, /, /, / /, /,/]
        .map((gap) => bare.split(gap))
        .find((parts) => parts.length === 2) ?? []);
  // "48,85" is one number with a decimal comma, not two whole degrees.
  if (!lat || !lng || /^-?\d+,\d+$/.test(bare)) {
    throw new BadRow(
      `the position "${text}" is not a latitude and a longitude, such as 48.8566, 2.3522`,
    );
  }
  return { lat: readDegrees(lat, 'latitude'), lng: readDegrees(lng, 'longitude') };
}
