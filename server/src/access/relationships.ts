import { sql as raw } from 'kysely';
import type { Relationship } from '#core/people/tiers.ts';
import { DOT_LIFE_MS } from '#core/presence/dots.ts';
import { currentVisibility } from '#core/presence/visibility.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { crossingCount } from '#server/features/crossings/count.ts';
import { reachable } from './reachable.ts';

const selectMembers = prepared((sql, $: Slots<{ viewer: number; keys: number[] }>) => {
  const viewer = $('viewer');
  return sql
    .selectFrom('members as other')
    .select(['key', 'id', 'about', 'birthDate', 'visibility', 'openUntil'])
    .select([
      raw<string | null>`(
        select string_agg(p.id || ' ' || p."blurredId", ',' order by p.position)
        from photos p where p."memberKey" = other.key
      )`.as('photos'),
      crossingCount(viewer, raw.ref<number>('other.key')).as('crossings'),
      // 3: connected. 2: one approached the other. 1: accepted in one Moment. Each covers the next.
      raw<number | null>`coalesce((
        select 3 from connections c where c."memberKey" = ${viewer} and c."otherKey" = other.key
      ), (
        select max(case
          when m."hostKey" = ${viewer} and theirs.state in ('requested', 'waitlisted', 'accepted') then 2
          when m."hostKey" = other.key and m."meetNow" = 1 and mine.state in ('invited', 'accepted') then 2
          when mine.state = 'accepted' and theirs.state = 'accepted' then 1
        end)
        from participations mine
        cross join participations theirs
        cross join moments m
        where mine."memberKey" = ${viewer}
          and theirs."momentKey" = mine."momentKey" and theirs."memberKey" = other.key
          and m.key = theirs."momentKey"
          and (m."cancelledAt" is null or (mine.state = 'accepted' and theirs.state = 'accepted'))
      ))`.as('tie'),
      raw<number | null>`(select d."seenAt" from dots d where d."memberKey" = other.key)`.as(
        'seenAt',
      ),
    ])
    .where($.includes('keys', 'other.key'))
    .where('onboardedAt', 'is not', null)
    .where(reachable(viewer, 'other.key'))
    .$narrowType<{ birthDate: string }>();
});

/** The members whom a viewer can reach, each with what ties the two, in one statement. */
export async function loadRelationships(sql: Sql, viewer: number, keys: number[], now: number) {
  const rows = keys.length === 0 ? [] : await selectMembers(sql, { viewer, keys });
  return rows.map((member) => {
    const visibility = currentVisibility(member, now);
    const relationship: Relationship = {
      connected: member.key === viewer || member.tie === 3,
      crossings: visibility === 'invisible' ? 0 : member.crossings,
      onMap: visibility === 'open' && member.seenAt !== null && member.seenAt >= now - DOT_LIFE_MS,
      sameMoment: member.tie === 1,
      approached: member.tie === 2,
    };
    const photos = (member.photos?.split(',') ?? []).map((pair) => {
      const [id = '', blurredId = ''] = pair.split(' ');
      return { id, blurredId };
    });
    return { member, photos, relationship };
  });
}

export type Related = Awaited<ReturnType<typeof loadRelationships>>[number];
