import { sql as raw } from 'kysely';
import type { Thread, ThreadDetail } from '#core/chat/contract.ts';
import { hasClosed, type ClosedReason } from '#core/chat/rules.ts';
import { refusal } from '#core/contract/errors.ts';
import type { Person } from '#core/people/contract.ts';
import { toInstant } from '#core/time.ts';
import { loadPeople } from '#server/access/people.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { openCursor, PAGE_ROWS, toPage } from '#server/http/paging.ts';
import { memberThreads } from './membership.ts';
import { toMessage, type MessageRow } from './messages.ts';
import { unreadCount } from './unread.ts';
import { senderIdFor, visibleTo } from './visible.ts';

const lastVisibleMessage = raw<number>`(
  select messages.key from messages
  where messages."threadKey" = threads.key and ${visibleTo(raw.ref('mine.memberKey'))}
  order by messages."sentAt" desc limit 1
)`;

const partnerKey = raw<number | null>`
  case when "memberA" = mine."memberKey" then "memberB" else "memberA" end`;

const threadRows = (sql: Sql) =>
  memberThreads(sql)
    .leftJoin('moments', 'moments.key', 'threads.momentKey')
    .leftJoin('messages as last', (join) => join.on('last.key', '=', lastVisibleMessage))
    .leftJoin('members as sender', 'sender.key', 'last.senderKey')
    .select(['threads.key', 'threads.id as threadId', 'closesAt', 'activeAt', 'readUpTo'])
    .select([partnerKey.as('partnerKey'), unreadCount.as('unread')])
    .select(['moments.id as momentId', 'title', 'moments.activity', 'placeName', 'timeZone'])
    .select(['startsAt', 'endsAt', 'cancelledAt'])
    .select(['last.id', 'body', 'preset', 'sentAt'])
    .select(senderIdFor(sql, raw.ref('mine.memberKey'), 'last.id'));

const selectPage = prepared((sql, $: Slots<{ viewer: number; activeAt: number; key: number }>) =>
  threadRows(sql)
    .where('mine.memberKey', '=', $('viewer'))
    .where(raw<boolean>`(mine."activeAt", mine."threadKey") < (${$('activeAt')}, ${$('key')})`)
    .orderBy('mine.activeAt', 'desc')
    .orderBy('mine.threadKey', 'desc')
    .limit(raw.lit(PAGE_ROWS)),
);

const selectOne = prepared((sql, $: Slots<{ viewer: number; id: string }>) =>
  threadRows(sql).where('mine.memberKey', '=', $('viewer')).where('threads.id', '=', $('id')),
);

/** A mark is moved back to a message that the viewer can see, or it would give a hidden one away. */
const selectReadMarks = prepared((sql, $: Slots<{ viewer: number; threadKey: number }>) =>
  memberThreads(sql)
    .select('memberKey')
    .select(
      raw<number | null>`(
        select "sentAt" from messages
        where messages."threadKey" = threads.key and "sentAt" <= mine."readUpTo"
          and ${visibleTo($('viewer'))}
        order by "sentAt" desc limit 1
      )`.as('readUpTo'),
    )
    .where('threadKey', '=', $('threadKey'))
    .where('memberKey', '!=', $('viewer')),
);

type Row = Awaited<ReturnType<typeof selectOne>>[number];
type MomentRow = { [Column in keyof Row]: NonNullable<Row[Column]> };

const hasMessage = (row: Row): row is Row & MessageRow => row.id !== null;
const isMoment = (row: Row): row is MomentRow => row.momentId !== null;

function closedReason(
  row: Row,
  partner: Person | undefined,
  now: number,
): ClosedReason | undefined {
  const closed = hasClosed(row.closesAt, now);
  if (row.cancelledAt !== null) return 'cancelled';
  if (row.momentId !== null) return closed ? 'ended' : undefined;
  if (!closed && row.partnerKey === null) return 'deleted';
  return closed || !partner ? 'disconnected' : undefined;
}

function aboutMoment({ momentId, title, activity, placeName, timeZone, ...row }: MomentRow) {
  const [startsAt, endsAt] = [toInstant(row.startsAt), toInstant(row.endsAt)];
  return { momentId, moment: { title, activity, placeName, timeZone, startsAt, endsAt } };
}

function toThread(row: Row, people: Map<number, Person>, now: number): Thread {
  const person = row.partnerKey === null ? undefined : people.get(row.partnerKey);
  const reason = closedReason(row, person, now);
  return {
    id: row.threadId,
    kind: isMoment(row) ? 'moment' : 'direct',
    unread: row.unread,
    closed: reason !== undefined,
    closedReason: reason,
    person,
    lastMessage: hasMessage(row) ? toMessage(row) : undefined,
    ...(isMoment(row) && aboutMoment(row)),
  };
}

const TOP = { activeAt: Number.MAX_SAFE_INTEGER, key: 0 };

export async function listThreads(ctx: Context, viewer: Viewer, cursor: string | undefined) {
  const from = openCursor(ctx, cursor, 'activeAt', 'key') ?? TOP;
  const found = await selectPage(ctx.db.read, { viewer: viewer.key, ...from });
  const { rows, next } = toPage(ctx, found, (row) => [row.activeAt, row.key]);
  const partners = rows.map((row) => row.partnerKey);
  const people = await loadPeople(ctx, viewer.key, partners);
  const now = ctx.clock.now();
  return { items: rows.map((row) => toThread(row, people, now)), next };
}

const toMark = (readUpTo: number | null) => (readUpTo ? toInstant(readUpTo) : null);

export async function getThread(ctx: Context, viewer: Viewer, id: string): Promise<ThreadDetail> {
  const [row] = await selectOne(ctx.db.read, { viewer: viewer.key, id });
  if (!row) throw refusal('not_found');
  const marks = await selectReadMarks(ctx.db.read, { viewer: viewer.key, threadKey: row.key });
  const members = marks.map((mark) => mark.memberKey);
  const people = await loadPeople(ctx, viewer.key, members);
  const thread = toThread(row, people, ctx.clock.now());
  const parted = thread.closedReason === 'disconnected';
  const others = marks.flatMap(({ memberKey, readUpTo }) => {
    const person = people.get(memberKey);
    return person ? { person, readUpTo: parted ? null : toMark(readUpTo) } : [];
  });
  return { ...thread, readUpTo: toMark(row.readUpTo), others };
}
