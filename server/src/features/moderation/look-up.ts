import { randomUUID } from 'node:crypto';
import { fieldRefusal } from '#core/contract/errors.ts';
import { id as uuid } from '#core/contract/fields.ts';
import { nameOf } from '#core/people/names.ts';
import { loadSeated } from '#server/access/glimpses.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { spend } from '#server/db/rate-limits.ts';
import { transact } from '#server/events/change.ts';
import { hashAddress, parseAddress } from '#server/features/auth/address.ts';
import type { Body } from '#server/http/handler.ts';
import { record } from './log.ts';

interface Target {
  /** Null for a suspended member who has since deleted their account. */
  key: number | null;
  address: string;
  momentKey?: number;
}

const members = ({ db }: Context) =>
  db.read.selectFrom('members').select(['members.key', 'address']);

async function byAddress(ctx: Context, address: string): Promise<Target | undefined> {
  const member = await members(ctx).where('address', '=', address).executeTakeFirst();
  if (member) return member;
  const suspension = await ctx.db.read
    .selectFrom('suspensions')
    .select('memberKey as key')
    .where('addressHash', '=', hashAddress(ctx, address))
    .executeTakeFirst();
  return suspension && { ...suspension, address };
}

/** A Moment's link leads to its host. */
async function byLink(ctx: Context, link: string): Promise<Target | undefined> {
  const [id] = link.split(/[^\w-]/).flatMap((part) => uuid.safeParse(part).data ?? []);
  if (!id) return undefined;
  const member = await members(ctx).where('id', '=', id).executeTakeFirst();
  return (
    member ??
    members(ctx)
      .innerJoin('moments', 'hostKey', 'members.key')
      .select('moments.key as momentKey')
      .where('moments.id', '=', id)
      .executeTakeFirst()
  );
}

/**
 * Opens a report that no member filed, and resolves to its id. There is no search by name, so a
 * moderator cannot browse members, and of the profile it copies only the initial.
 */
export async function lookUp(
  ctx: Context,
  viewer: Viewer,
  { who, note }: Body<'POST /moderation/reports'>,
) {
  // Apart from the rest, so that a miss counts too: it tells that an address has no account.
  await transact(ctx, (change) => spend(change, 'reports', viewer.key));
  const address = parseAddress(who);
  const target = await (address ? byAddress(ctx, address) : byLink(ctx, who));
  if (!target || target.key === viewer.key) throw fieldRefusal('who', 'no_such_member');

  const [glimpse] = (await loadSeated(ctx, viewer.key, [target.key], [])).values();
  return transact(ctx, async (change) => {
    const { key: reportKey, id } = await change.sql
      .insertInto('reports')
      .values({
        id: randomUUID(),
        targetKey: target.key,
        targetAddress: target.address,
        targetHash: hashAddress(ctx, target.address),
        momentKey: target.momentKey,
        about: 'lookup',
        reason: 'other',
        rank: 1,
        note: '',
        evidence: JSON.stringify(glimpse?.initial ? { name: nameOf(glimpse) } : {}),
        state: 'open',
        createdAt: change.now,
      })
      .returning(['key', 'id'])
      .executeTakeFirstOrThrow();
    await record(change, viewer, { reportKey, action: 'look_up', reason: note });
    return id;
  });
}
