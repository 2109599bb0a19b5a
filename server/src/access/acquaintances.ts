import { sql as raw, type Expression, type QueryCreator, type SqlBool } from 'kysely';
import { nameOf } from '#core/people/names.ts';
import type { Context } from '#server/context.ts';
import type { Tables } from '#server/db/tables.ts';
import { loadSeated } from './glimpses.ts';
import { loadPeople } from './people.ts';

/** For a row of `sharedSpells`: the viewer was still there, and no block stood between the two. */
export const inEarshotAt = (column: string) => raw<SqlBool>`(
  ${raw.ref(column)} <= coalesce(own."leftAt", ${raw.ref(column)})
  and not exists (
    select 1 from blocks gate
    where gate."blockerKey" in (own."memberKey", theirs."memberKey")
      and gate."blockedKey" in (own."memberKey", theirs."memberKey")
      and gate."createdAt" < ${raw.ref(column)}
  )
)`;

/**
 * The viewer's acquaintances: each of the viewer's `own` spells in a thread, beside each of `theirs`
 * that it overlapped. Leaving, a later block and a suspension change no row, so none can be told.
 */
export const sharedSpells = (sql: QueryCreator<Tables>, viewer: number | Expression<number>) =>
  sql
    .selectFrom('threadSpells as own')
    .innerJoin('threadSpells as theirs', 'theirs.threadKey', 'own.threadKey')
    .where('own.memberKey', '=', viewer)
    .whereRef('theirs.memberKey', '!=', 'own.memberKey')
    .where(raw<SqlBool>`own."joinedAt" <= coalesce(theirs."leftAt", own."joinedAt")`)
    .where(inEarshotAt('own.joinedAt'))
    .where(inEarshotAt('theirs.joinedAt'));

/**
 * What to call members whom the viewer has dealt with. One whose name the gate no longer gives is an
 * initial and nothing else, so that they cannot be matched with a blurred crossing.
 */
export async function loadKnownAs(ctx: Context, viewerKey: number, keys: number[]) {
  const people = await loadPeople(ctx, viewerKey, keys);
  const glimpses = await loadSeated(ctx, viewerKey, keys, []);
  return (key: number) => {
    const person = people.get(key);
    if (person?.firstName) return { name: person.firstName, person };
    return { name: nameOf({ initial: glimpses.get(key)?.initial ?? '?' }) };
  };
}
