import { sql as raw, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { refusal } from '#core/contract/errors.ts';
import type { Point } from '#core/geo.ts';
import { INVOLVED } from '#core/moments/lifecycle.ts';
import { TIMING } from '#core/moments/timing.ts';
import { snap } from '#core/presence/grid.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Sql } from '#server/db/database.ts';
import type { MomentRow } from './tables.ts';

/**
 * The one condition for whether a row of `moments` exists for a viewer, who may be a key or a
 * column. Those involved always see it. Anyone else must be able to reach its host, and either have
 * had a part in it, or find it public and not long over.
 */
export function momentVisibleTo(
  viewer: number | string | Expression<number>,
  now: number | Expression<number>,
) {
  const hasPart = (which: RawBuilder<unknown>) => raw`exists (
    select 1 from participations own
    where own."momentKey" = moments.key and ${which}
      and own."memberKey" = ${typeof viewer === 'string' ? raw.ref(viewer) : viewer}
  )`;
  const involved = hasPart(
    raw`own.state in (${raw.join(INVOLVED.map((state) => raw.lit(state)))})`,
  );
  const hadPart = hasPart(raw`coalesce(own.standing, '') != 'shut_out'`);
  const onShow = raw`moments.audience = 'public' and moments."endsAt" + ${raw.lit(TIMING.chatAfterEndMs)} > ${now}`;
  return raw<SqlBool>`(
    (((${onShow}) or ${hadPart}) and ${reachable(viewer, 'moments.hostKey')}) or ${involved}
  )`;
}

/** It can give an address away, so only guests read that of a private Moment or a dropped pin. */
export const descriptionFor = (viewer: number | Expression<number>) =>
  raw<string>`case when (moments.audience = 'public' and moments."droppedPin" = 0) or exists (
    select 1 from participations own
    where own."momentKey" = moments.key and own."memberKey" = ${viewer}
      and own.state in ('accepted', 'invited')
  ) then moments.description else '' end`.as('description');

export const visibleMoment = (sql: Sql, viewerKey: number, id: string, now: number) =>
  sql.selectFrom('moments').where('id', '=', id).where(momentVisibleTo(viewerKey, now));

/** Hidden and missing look the same. */
export const requireMoment = (sql: Sql, viewerKey: number, id: string, now: number) =>
  visibleMoment(sql, viewerKey, id, now)
    .selectAll()
    .executeTakeFirstOrThrow(() => refusal('not_found'));

/** Where a Moment is for anyone not accepted. Every filter and alert uses this point alone. */
export const publicPoint = ({ lat, lng, droppedPin }: Point & Pick<MomentRow, 'droppedPin'>) =>
  droppedPin ? snap({ lat, lng }) : { lat, lng };
