import Supercluster from 'supercluster';
import { offset, type Point } from '#core/geo.ts';
import type { Dot } from '#core/presence/contract.ts';
import { CELL_M } from '#core/presence/grid.ts';
import { PIN } from '@/features/places/Pin';
import { toPoint, toSpot, type Spot } from '@/platform/map/projection';
import { ZOOMS, type Camera } from '@/platform/map/types';
import { size } from '@/ui/tokens';

/** What one marker stands for. */
export interface Group<Item> {
  point: Point;
  items: Item[];
}

/** Items whose markers would overlap at this zoom share one. */
function cluster<Item>(items: Item[], pointOf: (item: Item) => Point, zoom: number): Group<Item>[] {
  const index = new Supercluster<{ at: number }>({
    radius: size.target + 4,
    maxZoom: ZOOMS.max,
  }).load(
    items.map(pointOf).map(({ lng, lat }, at) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { at },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], zoom).map((found) => {
    const [lng = 0, lat = 0] = found.geometry.coordinates;
    const { properties } = found;
    const leaves =
      'cluster' in properties ? index.getLeaves(properties.cluster_id, Infinity) : [{ properties }];
    const order = leaves.map((leaf) => leaf.properties.at).sort((a, b) => a - b);
    return { point: { lat, lng }, items: order.map((at) => items[at]!) };
  });
}

/** A spot in the dot's cell that depends only on its id, so that neighbours part as the map zooms in. */
function scatter(dot: Dot): Point {
  const share = (digits: string) => (parseInt(digits, 16) / 0xffff - 0.5) * CELL_M * 0.7;
  return offset(dot, share(dot.id.slice(-4)), share(dot.id.slice(-8, -4)));
}

/** No step at all, then ever longer steps in eight directions. */
const SIDESTEPS: Spot[] = [0, 0.5, 1, 1.5].flatMap((length) =>
  Array.from({ length: length ? 8 : 1 }, (_, turn) => ({
    x: length * size.target * Math.cos((turn * Math.PI) / 4),
    y: -length * size.target * Math.sin((turn * Math.PI) / 4),
  })),
);

/** Lays out the markers. Pins are exact; a dot is not, so it steps aside from whatever it would hide. */
export function arrange<Pinned extends Point>(
  nearby: { people: Dot[]; moments: Pinned[] },
  own: Point | null,
  camera: Camera,
) {
  const pins = cluster(nearby.moments, (moment) => moment, camera.zoom);
  const taken = pins
    .map(({ point }) => toSpot(camera, point))
    .map(({ x, y }) => ({ x, y: y - PIN.height / 2 }));
  if (own) taken.push(toSpot(camera, own));
  const isClear = ({ x, y }: Spot) =>
    taken.every(
      (other) => Math.abs(other.x - x) >= size.target || Math.abs(other.y - y) >= size.target,
    );

  const dots = cluster(nearby.people, scatter, camera.zoom).map(({ point, items }) => {
    const wanted = toSpot(camera, point);
    const spot =
      SIDESTEPS.map(({ x, y }) => ({ x: wanted.x + x, y: wanted.y + y })).find(isClear) ?? wanted;
    taken.push(spot);
    return { point: toPoint(camera, spot), items };
  });
  return { pins, dots };
}
