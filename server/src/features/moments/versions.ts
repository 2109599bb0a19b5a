import { prepared, type Slots } from '#server/db/prepared.ts';
import type { Change } from '#server/events/change.ts';

/** On PostgreSQL this waits for the member's joins under way, and holds back any other. */
const holdJoins = prepared((sql, $: Slots<{ memberKey: number }>) =>
  sql
    .selectFrom('members')
    .select('key')
    .where('key', '=', $('memberKey'))
    .$if($.engine === 'postgres', (member) => member.forUpdate()),
);

/** For a member who is renamed or deleted, since their Moments show their name or initial. */
export async function outdateMomentsOf({ sql }: Change, memberKey: number) {
  await holdJoins(sql, { memberKey });
  const parts = sql.selectFrom('participations').where('memberKey', '=', memberKey);
  await sql
    .updateTable('moments')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('key', 'in', parts.select('momentKey'))
    .execute();
}
