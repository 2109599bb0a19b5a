import { readAbout } from '#core/profile/about.ts';
import { initialOf } from '#core/text.ts';
import type { Context } from '#server/context.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { distinct, type Keys } from './keys.ts';
import { reachable } from './reachable.ts';

/** What a public Moment draws on to show its host and guests to someone browsing. It has no id. */
export interface Glimpse {
  firstName: string;
  initial: string;
}

const selectGlimpses = prepared((sql, $: Slots<{ viewer: number; keys: number[] }>) =>
  sql
    .selectFrom('members')
    .select(['key', 'about'])
    .where($.includes('keys', 'members.key'))
    .where(reachable($('viewer'), 'members.key')),
);

export async function loadGlimpses({ db }: Pick<Context, 'db'>, viewer: number, among: Keys) {
  const keys = distinct(among);
  const rows = keys.length === 0 ? [] : await selectGlimpses(db.read, { viewer, keys });
  return new Map(
    rows.map(({ key, about }): [number, Glimpse] => {
      const { firstName } = readAbout(about);
      return [key, { firstName, initial: initialOf(firstName) }];
    }),
  );
}

/** The id of a host's first photo, for `readPhoto` behind a URL of the Moment's own. */
export async function glimpsePhotoId(
  { db }: Pick<Context, 'db'>,
  viewer: number,
  host: number | null,
) {
  const photo = await db.read
    .selectFrom('photos')
    .select('id')
    .where('memberKey', '=', host ?? 0)
    .where(reachable(viewer, 'photos.memberKey'))
    .orderBy('position')
    .executeTakeFirst();
  return photo?.id;
}
