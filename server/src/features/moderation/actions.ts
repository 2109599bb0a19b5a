import { fieldRefusal, refusal } from '#core/contract/errors.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { transact } from '#server/events/change.ts';
import { notify } from '#server/features/notifications/notify.ts';
import { effects, type Decision } from './effects.ts';
import { forgetDeleted } from './forget.ts';
import { record } from './log.ts';
import { findCase } from './queries.ts';

export async function actOnReport(ctx: Context, viewer: Viewer, id: string, decision: Decision) {
  const { action, reason } = decision;
  if (action !== 'dismiss' && !reason) throw fieldRefusal('reason', 'required');
  await transact(ctx, async (change) => {
    const { sql } = change;
    const thisReport = sql.updateTable('reports').where('id', '=', id);
    // Holds the row, so that two moderators take turns.
    await thisReport.set({ id }).execute();
    const found = await findCase(sql, viewer, id);
    if (!found.actions.includes(action)) throw refusal('already_handled');

    await effects[action](change, ctx, { ...found, ...decision });
    const { key, about, reporterKey } = found.report;
    // Lifting a suspension answers an appeal, but not a member's report.
    if (action !== 'reinstate' || about === 'lookup') {
      const state = action === 'dismiss' ? 'dismissed' : 'actioned';
      await thisReport.set({ state }).execute();
      const to = reporterKey === null || state === found.report.state ? [] : [reporterKey];
      await notify(change, { to, kind: 'moderation', detail: { action: `report_${state}` } });
    }
    await record(change, viewer, { reportKey: key, action, reason });
    await forgetDeleted(change, ctx, { key });
    change.afterCommit(() => ctx.db.scrub());
  });
}
