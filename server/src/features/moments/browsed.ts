import type { SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Moment } from '#core/moments/contract.ts';
import { momentState } from '#core/moments/lifecycle.ts';
import type { Context } from '#server/context.ts';
import type { Database } from '#server/db/database.ts';
import { shapeMoments } from './load.ts';
import { selectByKeys, type FoundMoment } from './queries.ts';

const MOST_KEPT = 5000;

/** A Moment that has just passed the gate for one viewer. */
interface Listed {
  key: number;
  version: number;
  hasPart: SqlBool;
}

interface View {
  version: number;
  row: FoundMoment;
  moment: Moment;
}

const viewsByTown = new WeakMap<Database, LRUCache<number, View>>();

function viewsIn(db: Database) {
  if (!viewsByTown.has(db)) viewsByTown.set(db, new LRUCache({ max: MOST_KEPT }));
  return viewsByTown.get(db)!;
}

const isCurrent = ({ version, row, moment }: View, listed: Listed, now: number) =>
  version === listed.version && moment.state === momentState(row, moment.spotsLeft, now);

/**
 * All who may see a Moment and have no part in it see the same, so that view is made once for each
 * version. Who may see it, and which version stands, are read at every request.
 */
export async function browseMoments(ctx: Context, viewerKey: number, page: Listed[]) {
  const [views, now] = [viewsIn(ctx.db), ctx.clock.now()];
  const moments = new Map<number, Moment>();
  const wanted = new Map<number, number>();
  for (const listed of page) {
    const view = listed.hasPart ? undefined : views.get(listed.key);
    if (view && isCurrent(view, listed, now)) moments.set(listed.key, view.moment);
    else wanted.set(listed.key, listed.version);
  }

  if (wanted.size > 0) {
    const rows = await selectByKeys(ctx.db.read, { viewerKey, keys: [...wanted.keys()], now });
    const shaped = await shapeMoments(ctx, viewerKey, rows);
    for (const row of rows) {
      const moment = shaped.get(row.key)!;
      moments.set(row.key, moment);
      // With no host, a block came between two of these reads, and the view is this viewer's alone.
      if (row.hasPart || !moment.host) continue;
      // The version was read first, so a view is never older than the version that it is kept under.
      views.set(row.key, { version: wanted.get(row.key)!, row, moment: Object.freeze(moment) });
    }
  }
  return page.map(({ key }) => moments.get(key)).filter((moment) => moment !== undefined);
}
