import type { Generated } from 'kysely';
import type { LogEntry, Report } from '#core/moderation/contract.ts';

export interface ModerationTables {
  reports: Pick<Report, 'id' | 'about' | 'reason' | 'note' | 'state'> & {
    key: Generated<number>;
    reporterKey: number | null;
    targetKey: number | null;
    /** Kept with the evidence, so that deleting an account is no way out of a suspension. */
    targetAddress: string | null;
    targetHash: string;
    momentKey: number | null;
    /** `Evidence`, as JSON. */
    evidence: string;
    /** `QuotedMessage[]`, as JSON. */
    conversation: Generated<string>;
    /** 0 for "unsafe", else 1: the queue's order. */
    rank: number;
    createdAt: number;
  };
  /** `id` names the report's own copy of the file; `photoId`, the photo it was made from. */
  reportPhotos: { id: string; reportKey: number; photoId: string };
  moderationLog: {
    key: Generated<number>;
    moderatorKey: number | null;
    reportKey: number;
    action: LogEntry['action'];
    reason: string;
    createdAt: number;
  };
}
