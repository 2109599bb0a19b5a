import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Point } from '#core/geo.ts';

/** Gives a search for the items around a point, nearest first. `accepts` gets an item's index. */
export function indexByPosition<Item extends Point>(items: Item[]) {
  const tree = new KDBush(items.length);
  for (const { lng, lat } of items) tree.add(lng, lat);
  tree.finish();
  return (from: Point, withinM: number, limit: number, accepts: (at: number) => boolean) =>
    around(tree, from.lng, from.lat, limit, withinM / 1000, accepts).map((at) => items[at]!);
}
