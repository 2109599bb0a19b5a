import { randomUUID } from 'node:crypto';
import type { ModeratorAction, ReportReason } from '#core/moderation/reports.ts';
import type { Member } from './world.ts';

type Area = 'people' | 'messages' | 'moments' | 'acquaintances' | 'blocks';

/** Short ways to file a report, and to read and decide it as one moderator. */
export function deskOf(moderator: Member) {
  const queue = async () => (await moderator.call('GET /moderation/reports')).items;
  const read = ({ id }: { id: string }) =>
    moderator.call('GET /moderation/reports/:id', { params: { id } });
  return {
    ...moderator,
    queue,
    read,
    /** Resolves to the report as the moderator gets it. */
    async report(reporter: Member, area: Area, id: string, reason: ReportReason = 'harassment') {
      const note = randomUUID();
      await reporter.call(`POST /${area}/:id/report`, { params: { id }, body: { reason, note } });
      return read((await queue()).find((found) => found.note === note)!);
    },
    decide: ({ id }: { id: string }, action: ModeratorAction, more = {}) =>
      moderator.call('POST /moderation/reports/:id/actions', {
        params: { id },
        body: { action, reason: 'Threats', ...more },
      }),
  };
}
