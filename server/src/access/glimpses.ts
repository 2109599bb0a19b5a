import { readAbout } from '#core/profile/about.ts';
import { initialOf } from '#core/text.ts';
import type { Context } from '#server/context.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { distinct, type Keys } from './keys.ts';
import { reachable } from './reachable.ts';

/** What a public Moment draws on to show its host and guests to someone browsing. It has no id. */
export interface Glimpse {
  initial: string;
  /** Only of a host whom the viewer can reach. */
  firstName?: string;
}

const selectGlimpses = prepared(
  (sql, $: Slots<{ viewer: number; keys: number[]; hosts: number[] }>) =>
    sql
      .selectFrom('members')
      .select((eb) => [
        'key',
        'about',
        eb
          .and([$.includes('hosts', 'members.key'), reachable($('viewer'), 'members.key')])
          .as('named'),
      ])
      .where($.includes('keys', 'members.key')),
);

/** Initials ignore blocks: a gap among them would show a blocked member where the blocker will be. */
export async function loadSeated(
  { db }: Pick<Context, 'db'>,
  viewer: number,
  seated: Keys,
  hosts: Keys,
) {
  const keys = distinct(seated);
  const rows =
    keys.length === 0
      ? []
      : await selectGlimpses(db.read, { viewer, keys, hosts: distinct(hosts) });
  return new Map(
    rows.map(({ key, about, named }): [number, Glimpse] => {
      const { firstName } = readAbout(about);
      return [key, { initial: initialOf(firstName), firstName: named ? firstName : undefined }];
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
