import type { SelectQueryBuilder } from 'kysely';
import type { Sql } from '#server/db/database.ts';
import type { Tables } from '#server/db/tables.ts';
import type { Run } from '#server/features/presence/rounds.ts';
import { recentTracks } from './scenes.ts';
import { dueToSettle } from './settle.ts';

/** Below these numbers of rows a run takes a few milliseconds: far less than starting a thread. */
const SMALL = { newTracks: 200, tracks: 3000, toSettle: 1000, places: 3000 };

async function exceeds<Table extends keyof Tables>(
  rows: SelectQueryBuilder<Tables, Table, object>,
  most: number,
) {
  const oneMore = rows
    .select(({ lit }) => lit(1).as('found'))
    .limit(1)
    .offset(most);
  return (await oneMore.execute()).length > 0;
}

export async function isSmall(sql: Sql, run: Run) {
  const tracks = recentTracks(sql, run);
  const newTracks = tracks.where('round', '>', run.examined);
  return !(
    (await exceeds(tracks, SMALL.tracks)) ||
    (await exceeds(newTracks, SMALL.newTracks)) ||
    (await exceeds(sql.selectFrom('recentCrossings').where(dueToSettle(run)), SMALL.toSettle)) ||
    ((await exceeds(newTracks, 0)) && (await exceeds(sql.selectFrom('places'), SMALL.places)))
  );
}
