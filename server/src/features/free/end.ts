import type { Change } from '#server/events/change.ts';

/** The row stays a while, so that starting again does not ring the same friends again. */
export async function endFree({ sql, now, hint }: Change, memberKey: number) {
  const { numUpdatedRows } = await sql
    .updateTable('freeMembers')
    .set({ until: now })
    .where('memberKey', '=', memberKey)
    .where('until', '>', now)
    .executeTakeFirst();
  if (numUpdatedRows) hint([memberKey], 'free');
}
