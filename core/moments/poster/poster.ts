import type { Activity } from '../activities.ts';
import { EMBLEMS } from './emblems.ts';
import { box, disc, line, MARIGOLD, solid, TEAL, WHITE, type Shape } from './shapes.ts';

export const SKIES = ['morning', 'afternoon', 'evening'] as const;
export type Sky = (typeof SKIES)[number];

const LIGHTS = {
  morning: { sky: '#BFE3DC', far: '#93CDC2', lamps: WHITE, ground: TEAL },
  afternoon: { sky: '#FBD9A3', far: '#F5BE72', lamps: WHITE, ground: TEAL },
  evening: { sky: '#26324D', far: '#384869', lamps: '#F7C27A', ground: '#0A5A53' },
} satisfies Record<Sky, object>;

/** From the start on the wall's clock, such as `19:00`. */
export function skyAt(time: string): Sky {
  if (time < '06:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** The whole scene, which a narrower frame crops at the sides, and the square round its emblem. */
export const POSTER_VIEWS = { wide: '-360 -164 720 200', square: '-86 -139 172 172' };

const HEIGHTS = [58, 84, 46, 72, 92, 54, 0, 0, 0, 0, 76, 48, 88, 60, 80, 50];
const LOTS = HEIGHTS.map((height, at) => ({ x: at * 45 - 360, height })).filter(
  ({ height }) => height,
);

const STREET = {
  far: LOTS.map(
    ({ x, height }, at) => `M${x} 0v${-height}l21 ${at % 3 ? -16 : 0}L${x + 42} ${-height}V0z`,
  ),
  lamps: LOTS.flatMap(({ x, height }, at) => [
    box(x + 10, 10 - height, 7, 10),
    box(x + 25, (at % 2 ? 28 : 10) - height, 7, 10),
  ]),
};

const PARK = {
  far: LOTS.flatMap(({ x, height }) => [
    disc(x + 21, -height * 0.625, height / 4 + 4),
    box(x + 19, -height / 2, 4, height / 2),
  ]),
  lamps: [],
};

/** Six swags of a garland, with three bulbs on each. */
const SWAGS = [-360, -240, -120, 0, 120, 240];
const WIRE = SWAGS.map((x) => `M${x} -164q60 36 120 0`).join('');
const BULBS = SWAGS.flatMap((x) => [
  disc(x + 28, -148, 3.5),
  disc(x + 60, -143, 3.5),
  disc(x + 92, -148, 3.5),
]);

/** A Moment's picture, from back to front. The app and the shared link's page both draw it. */
export function posterOf(activity: Activity, at: Sky): Shape[] {
  const { sky, far, lamps, ground } = LIGHTS[at];
  const scene = activity === 'walk' || activity === 'sport' ? PARK : STREET;
  return [
    solid(sky, box(-360, -164, 720, 200)),
    solid(far, ...scene.far),
    line(far, 1.5, WIRE),
    solid(lamps, ...scene.lamps, ...BULBS),
    solid(MARIGOLD, disc(0, -56, 72)),
    solid(ground, box(-360, 0, 720, 36)),
    ...EMBLEMS[activity],
  ];
}
