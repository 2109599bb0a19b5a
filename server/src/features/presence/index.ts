import { dayNumber } from '#core/time.ts';
import type { Feature } from '#server/feature.ts';
import { exportPings } from './held.ts';
import { purgePresence } from './purge.ts';
import { handlers } from './routes.ts';
import { erasePings } from './tracks.ts';

export const presence: Feature = {
  handlers,
  jobs: [purgePresence],
  exportData: async (ctx, viewer) => ({ 'pings.json': await exportPings(ctx, viewer) }),
  async erase({ sql, now }, memberKey) {
    await erasePings(sql, memberKey);
    const today = dayNumber(now);
    await sql
      .deleteFrom('mapSquares')
      .where('day', 'in', [today - 1, today])
      .where('memberKey', '=', memberKey)
      .execute();
  },
};
