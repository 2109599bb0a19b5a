import type { FastifyInstance } from 'fastify';
import { byId } from '#core/contract/fields.ts';
import { momentState } from '#core/moments/lifecycle.ts';
import { sharePath } from '#core/moments/nearby.ts';
import { snap } from '#core/presence/grid.ts';
import type { Context } from '#server/context.ts';
import { citiesOf } from '#server/features/places/cities/held.ts';
import { searchCities } from '#server/features/places/cities/search.ts';
import { pageLanguage, sendPage } from '#server/http/page.ts';
import { originOf } from '../origin.ts';
import { selectById } from '../queries.ts';
import { seatedIn } from '../shape.ts';
import { missingPage, momentPage, type Shared } from './page.ts';
import { mountPosters } from './poster.ts';

/** No member has this key, so the page shows only what any member could find. */
const NOBODY = 0;

async function findShared(ctx: Context, id: string): Promise<Shared | undefined> {
  const now = ctx.clock.now();
  const [row] = await selectById(ctx.db.read, { viewerKey: NOBODY, id, now });
  if (!row) return undefined;
  const [town] = searchCities(await citiesOf(ctx), '', snap(row));
  const spotsLeft = row.spots - seatedIn(row).length;
  return { ...row, town: town?.name, spotsLeft, state: momentState(row, spotsLeft, now) };
}

export function mountSharePage(app: FastifyInstance, ctx: Context) {
  mountPosters(app);
  app.get(sharePath(':id'), async (request, reply) => {
    const language = pageLanguage(request);
    const moment = await findShared(ctx, byId.safeParse(request.params).data?.id ?? '');
    if (!moment) return sendPage(ctx, reply.code(404), missingPage(language));
    const site = { name: ctx.settings.TOWN_NAME, origin: originOf(ctx, request) };
    return sendPage(ctx, reply, momentPage(moment, language, site));
  });
}
