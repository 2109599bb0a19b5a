import type { FastifyInstance } from 'fastify';
import type { RouteBody } from '#core/contract/types.ts';
import type { Point } from '#core/geo.ts';
import type { Viewer } from '#server/access/viewer.ts';

/** Reports where each member last pinged, so that the residents can live around the visitors. */
export function followPings(
  app: FastifyInstance,
  listener: (at: Point, member: Viewer) => unknown,
) {
  app.addHook('onResponse', async (request, reply) => {
    if (request.routeOptions.url !== '/api/pings' || reply.statusCode !== 200) return;
    const last = (request.body as RouteBody<'POST /pings'>).pings.at(-1);
    if (last)
      await listener({ lat: last.lat, lng: last.lng }, request.getDecorator<Viewer>('viewer'));
  });
}
