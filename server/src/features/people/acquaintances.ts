import type { Acquaintance } from '#core/people/contract.ts';
import { DAY, toDay } from '#core/time.ts';
import { loadKnownAs, sharedSpells } from '#server/access/acquaintances.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { momentVisibleTo } from '#server/features/moments/visible.ts';
import { openCursor, PAGE_ROWS, toPage } from '#server/http/paging.ts';

const TOP = { threadKey: Number.MAX_SAFE_INTEGER, memberKey: 0 };

const positionOf = ({ threadKey, memberKey }: typeof TOP) => [threadKey, memberKey];

export async function listAcquaintances(
  ctx: Context,
  viewer: Viewer,
  { cursor, momentId }: { cursor?: string; momentId?: string },
) {
  const from = openCursor(ctx, cursor, 'threadKey', 'memberKey') ?? TOP;
  const found = await sharedSpells(ctx.db.read, viewer.key)
    .innerJoin('threads', 'threads.key', 'own.threadKey')
    .leftJoin('moments', 'moments.key', 'threads.momentKey')
    .select(['own.threadKey', 'theirs.memberKey', 'theirs.id', 'own.joinedAt'])
    .select(['moments.id as momentId', 'activity', 'title', 'day'])
    .select(momentVisibleTo(viewer.key, ctx.clock.now()).as('visible'))
    .where((eb) => eb.and({ 'moments.id': momentId }))
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('own.threadKey', 'theirs.memberKey'), '<', tuple(from.threadKey, from.memberKey)),
    )
    .orderBy('own.threadKey', 'desc')
    .orderBy('theirs.memberKey', 'desc')
    .orderBy('theirs.key')
    .orderBy('own.key')
    .limit(PAGE_ROWS)
    .execute();
  const { rows: spells, next } = toPage(ctx, found, positionOf);
  // Whoever left and came back has several spells. Grouping them in SQL would read every chat.
  const pairs = Map.groupBy(spells, (spell) => positionOf(spell).join());
  const rows = [...pairs.values()].map(([first]) => first!);
  const keys = rows.map((row) => row.memberKey);
  const knownAs = await loadKnownAs(ctx, viewer.key, keys);
  const items = rows.map(({ id, momentId, activity, visible, ...row }): Acquaintance => {
    const { name, person } = knownAs(row.memberKey);
    const shown = visible ? row : undefined;
    return {
      id,
      name,
      photoUrl: person?.photos[0]?.url,
      day: toDay(shown?.day ? shown.day * DAY : row.joinedAt),
      ...(momentId &&
        activity && { moment: { id: momentId, activity, title: shown?.title ?? undefined } }),
    };
  });
  return { items, next };
}
