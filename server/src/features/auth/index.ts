import type { Feature } from '#server/feature.ts';
import { purgeExpired } from './jobs.ts';
import { handlers } from './routes.ts';
import { listSignIns } from './sessions.ts';

export const auth: Feature = {
  handlers,
  jobs: [purgeExpired],
  exportData: async (ctx, viewer) => ({ 'sign-ins.json': await listSignIns(ctx, viewer) }),
  async erase({ sql }, memberKey) {
    const address = sql
      .selectFrom('members')
      .select('members.address')
      .where('key', '=', memberKey);
    await sql.deleteFrom('challenges').where('address', '=', address).execute();
    await sql.deleteFrom('moderators').where('address', '=', address).execute();
  },
};
