import type { Activity } from '#core/moments/activities.ts';
import { KINDS, type Kind } from '#core/notifications/kinds.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import type { Change } from '#server/events/change.ts';
import type { Subject } from './tables.ts';

export interface Detail {
  /** With `friend_free`. */
  activity?: Activity;
  /** With `moderation`. */
  action?:
    'photo_removed' | 'moment_removed' | 'reinstated' | 'report_actioned' | 'report_dismissed';
  reason?: string;
}

interface Notice {
  to: number[];
  kind: Kind;
  actorKey?: number;
  momentKey?: number | null;
  threadKey?: number;
  messageKey?: number;
  detail?: Detail;
}

const insertNotice = prepared((sql, $: Slots<Subject & { readers: string }>) =>
  sql.insertInto('notices').values({
    readers: $('readers'),
    kind: $('kind'),
    actorKey: $('actorKey'),
    momentKey: $('momentKey'),
    threadKey: $('threadKey'),
    messageKey: $('messageKey'),
    detail: $('detail'),
    createdAt: $('createdAt'),
  }),
);

/** Tells members of something, if and only if the change commits. It costs the action one insert. */
export async function notify(change: Change, notice: Notice): Promise<void> {
  const { to, kind, detail } = notice;
  if (to.length === 0) return;
  await insertNotice(change.sql, {
    readers: JSON.stringify([...new Set(to)]),
    kind,
    actorKey: (KINDS[kind].personal && notice.actorKey) ?? null,
    momentKey: notice.momentKey ?? null,
    threadKey: kind === 'message' ? (notice.threadKey ?? null) : null,
    messageKey: notice.messageKey ?? null,
    detail: detail ? JSON.stringify(detail) : null,
    createdAt: change.now,
  });
  change.emit({ type: 'outbox' });
}
