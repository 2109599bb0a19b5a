import type { Context } from '#server/context.ts';
import type { Change } from '#server/events/change.ts';
import { photoFile } from '#server/features/profile/photo-files.ts';
import { discardFiles } from '#server/features/profile/stray-files.ts';

const REPORTERS_WORDS = { note: '', conversation: '[]' };

/**
 * Erases what decided reports hold of a member who is being deleted or, given one report, of its
 * members who already were. An open report keeps its evidence.
 */
export async function forgetDeleted(
  change: Change,
  ctx: Context,
  which: { memberKey: number } | { key: number },
) {
  const decided = (side: 'reporterKey' | 'targetKey') => {
    const reports = change.sql.updateTable('reports').where('state', '!=', 'open');
    return 'key' in which
      ? reports.where('key', '=', which.key).where(side, 'is', null)
      : reports.where(side, '=', which.memberKey);
  };
  await decided('reporterKey').set(REPORTERS_WORDS).execute();
  const emptied = await decided('targetKey')
    .set({ ...REPORTERS_WORDS, evidence: '{}', targetAddress: null })
    .returning('key')
    .execute();
  for (const { key } of emptied) {
    // A look-up keeps its note in the log.
    await change.sql
      .updateTable('moderationLog')
      .set({ reason: '' })
      .where((eb) => eb.and({ reportKey: key, action: 'look_up' }))
      .execute();
    const copies = await change.sql
      .deleteFrom('reportPhotos')
      .where('reportKey', '=', key)
      .returning('id')
      .execute();
    await discardFiles(
      change,
      ctx,
      copies.map(({ id }) => photoFile(id)),
    );
  }
}
