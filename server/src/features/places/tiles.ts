import type { FastifyInstance } from 'fastify';
import type { Basemap } from '#core/places/contract.ts';
import type { Context } from '#server/context.ts';
import { indexAt } from './gazetteer.ts';
import { lastChange } from './revision.ts';

/** Closer than `max`, the map enlarges that level's tiles. */
export const TILE_ZOOMS = { min: 9, max: 14 };

export async function describeBasemap({ db, settings }: Context): Promise<Basemap> {
  const last = await lastChange(db.read);
  const town = settings.TOWN_CENTRE ?? (await indexAt(db, last?.key)).town;
  if (last?.hasTiles) {
    const tiles = `/tiles/${last.key}/{z}/{x}/{y}`;
    return { kind: 'own', tiles, minZoom: TILE_ZOOMS.min, maxZoom: TILE_ZOOMS.max, town };
  }
  const url = settings.MAP_TILES_URL;
  return url === 'none' ? { kind: 'none', town } : { kind: 'hosted', url, town };
}

/** Tiles hold only OpenStreetMap's public data. Each import gives them new URLs, so they keep. */
export function mountTiles(app: FastifyInstance, { db }: Context) {
  app.get<{ Params: Record<'z' | 'x' | 'y', string> }>(
    String.raw`/tiles/:revision/:z(^\d{1,2}$)/:x(^\d{1,8}$)/:y(^\d{1,8}$)`,
    async ({ params }, reply) => {
      const tile = await db.read
        .selectFrom('mapTiles')
        .select('data')
        .where('z', '=', Number(params.z))
        .where('x', '=', Number(params.x))
        .where('y', '=', Number(params.y))
        .executeTakeFirst();
      void reply.header('cache-control', 'public, max-age=604800');
      if (!tile) return reply.code(204).send();
      return reply
        .type('application/vnd.mapbox-vector-tile')
        .header('content-encoding', 'gzip')
        .send(tile.data);
    },
  );
}
