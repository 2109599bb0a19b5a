import type { HistoryEntry } from '#core/history/contract.ts';
import { DAY, toDay } from '#core/time.ts';
import { loadPeople } from '#server/access/people.ts';
import type { Context } from '#server/context.ts';
import { LARGEST_INTEGER } from '#server/db/database.ts';
import type { Position } from '#server/features/crossings/queries.ts';
import { loadMoments } from '#server/features/moments/load.ts';
import { openCursor, toPage } from '#server/http/paging.ts';
import { SOURCES } from './sources.ts';

type Cursor = Position & { source: number };

const FIRST_PAGE: Cursor = { day: LARGEST_INTEGER, source: 0, otherKey: 0 };

/** On the cursor's day, the sources before its own are done and those after it have not begun. */
function resume({ day, source, otherKey }: Cursor, at: number): Position {
  if (at === source) return { day, otherKey };
  return { day, otherKey: at < source ? 0 : LARGEST_INTEGER };
}

export async function listHistory(
  ctx: Context,
  viewerKey: number,
  wanted: { kind?: HistoryEntry['kind']; cursor?: string },
) {
  const after = openCursor(ctx, wanted.cursor, 'day', 'source', 'otherKey') ?? FIRST_PAGE;
  const found = [];
  for (const [source, { kind, about, read }] of SOURCES.entries()) {
    if (wanted.kind && wanted.kind !== kind) continue;
    const positions = await read(ctx, viewerKey, resume(after, source));
    found.push(...positions.map((position) => ({ ...position, source, kind, about })));
  }
  found.sort((a, b) => b.day - a.day);
  const { rows, next } = toPage(ctx, found, (row) => [row.day, row.source, row.otherKey]);

  const keysOf = (about: string) =>
    rows.filter((row) => row.about === about).map((row) => row.otherKey);
  const subjects = {
    person: await loadPeople(ctx, viewerKey, keysOf('person')),
    moment: await loadMoments(ctx, viewerKey, keysOf('moment')),
  };
  const items = rows.flatMap(({ kind, about, day, otherKey, placeCategory }): HistoryEntry[] => {
    const subject = subjects[about].get(otherKey);
    return subject ? [{ kind, day: toDay(day * DAY), [about]: subject, placeCategory }] : [];
  });
  return { items, next };
}
