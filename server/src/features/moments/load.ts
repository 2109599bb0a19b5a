import { refusal } from '#core/contract/errors.ts';
import type { Moment } from '#core/moments/contract.ts';
import { loadSeated } from '#server/access/glimpses.ts';
import { distinct, type Keys } from '#server/access/keys.ts';
import { loadPeople } from '#server/access/people.ts';
import type { Context } from '#server/context.ts';
import { selectById, selectByKeys, selectOthers, selectOwn, type FoundMoment } from './queries.ts';
import { forBrowser, forParticipant, seatedIn, type Part } from './shape.ts';

/** The next editions of these Moments that the viewer may see, by their own keys. */
async function loadEditions(ctx: Context, viewerKey: number, rows: FoundMoment[]) {
  const keys = distinct(rows.map(({ nextKey }) => nextKey));
  const viewing = { viewerKey, keys, now: ctx.clock.now() };
  const editions = keys.length === 0 ? [] : await selectByKeys(ctx.db.read, viewing);
  const standing = editions.filter(({ cancelledAt }) => cancelledAt === null);
  return new Map(standing.map((edition) => [edition.key, edition]));
}

async function loadParts(ctx: Context, viewerKey: number, rows: FoundMoment[]) {
  if (rows.length === 0) return new Map<number, Part>();
  const owns = await selectOwn(ctx.db.read, { viewerKey, keys: rows.map(({ key }) => key) });
  const keysWhere = (state: string) =>
    owns.filter((own) => own.state === state).map(({ momentKey }) => momentKey);
  const [seated, invited] = [keysWhere('accepted'), keysWhere('invited')];

  const others = seated.length === 0 ? [] : await selectOthers(ctx.db.read, { keys: seated });
  const people = await loadPeople(ctx, viewerKey, [
    ...others.map(({ memberKey }) => memberKey),
    ...rows.filter(({ key }) => invited.includes(key)).map(({ hostKey }) => hostKey),
  ]);
  const editions = await loadEditions(
    ctx,
    viewerKey,
    rows.filter(({ key }) => seated.includes(key)),
  );
  const byMoment = Map.groupBy(others, ({ momentKey }) => momentKey);
  return new Map<number, Part>(
    owns.map((own) => [
      own.momentKey,
      { own, others: byMoment.get(own.momentKey) ?? [], people, editions },
    ]),
  );
}

/** Turns visible rows into what the viewer may see of them, by key and in the same order. */
export async function shapeMoments(ctx: Context, viewerKey: number, rows: FoundMoment[]) {
  const now = ctx.clock.now();
  const seated = rows.map(seatedIn);
  const hosts = rows.map(({ hostKey }) => hostKey);
  const glimpses = await loadSeated(ctx, viewerKey, seated.flat(), hosts);
  const parts = await loadParts(
    ctx,
    viewerKey,
    rows.filter(({ hasPart }) => hasPart),
  );
  return new Map<number, Moment>(
    rows.map((row, at) => {
      const [moment, part] = [forBrowser(row, seated[at]!, glimpses, now), parts.get(row.key)];
      return [row.key, part ? { ...moment, ...forParticipant(row, part, now) } : moment];
    }),
  );
}

/** Hidden ones are absent. */
export async function loadMoments(ctx: Context, viewerKey: number, among: Keys) {
  const rows = await selectByKeys(ctx.db.read, {
    viewerKey,
    keys: distinct(among),
    now: ctx.clock.now(),
  });
  return shapeMoments(ctx, viewerKey, rows);
}

export async function loadMoment(ctx: Context, viewerKey: number, id: string): Promise<Moment> {
  const rows = await selectById(ctx.db.read, { viewerKey, id, now: ctx.clock.now() });
  const [moment] = (await shapeMoments(ctx, viewerKey, rows)).values();
  if (!moment) throw refusal('not_found');
  return { ...moment, description: rows[0]?.description || undefined };
}
