import { randomUUID } from 'node:crypto';
import type { SignIn } from '#core/auth/contract.ts';
import { refusal } from '#core/contract/errors.ts';
import { LIMITS } from '#core/limits.ts';
import { toInstant } from '#core/time.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { transact } from '#server/events/change.ts';
import type { Body } from '#server/http/handler.ts';
import { hashAddress, hashMailbox } from './address.ts';
import { redeemCode } from './codes.ts';
import { signToken } from './tokens.ts';

/** Another spelling of a suspended address opens no account. One that has an account keeps it. */
async function refuseSuspended(ctx: Context, sql: Sql, address: string) {
  const account = sql.selectFrom('members').select('key').where('address', '=', address);
  const suspension = await sql
    .selectFrom('suspensions')
    .select('reason')
    .where(({ eb, not, exists }) =>
      eb.or([
        eb('addressHash', '=', hashAddress(ctx, address)),
        eb('mailboxHash', '=', hashMailbox(ctx, address)).and(not(exists(account))),
      ]),
    )
    .executeTakeFirst();
  if (suspension) throw refusal('suspended', suspension);
}

/** The first sign-in of an address makes its account. */
export async function signIn(ctx: Context, proof: Body<'POST /auth/session'>) {
  const sessionId = randomUUID();
  const member = await redeemCode(ctx, proof, async ({ sql, now }, { address, language }) => {
    await refuseSuspended(ctx, sql, address);
    const found = await sql
      .insertInto('members')
      .values({ id: randomUUID(), address, language, createdAt: now })
      .onConflict((conflict) => conflict.column('address').doUpdateSet({ address }))
      .returning(['key', 'id', 'onboardedAt'])
      .executeTakeFirstOrThrow();
    await sql
      .insertInto('sessions')
      .values({
        id: sessionId,
        memberKey: found.key,
        device: proof.device,
        createdAt: now,
        lastUsedAt: now,
      })
      .execute();
    return found;
  });
  const token = await signToken(ctx.keys, member.id, sessionId);
  return { token, memberId: member.id, onboarded: member.onboardedAt !== null };
}

export async function listSignIns({ db, clock }: Context, viewer: Viewer): Promise<SignIn[]> {
  const sessions = await db.read
    .selectFrom('sessions')
    .selectAll()
    .where('memberKey', '=', viewer.key)
    .where('lastUsedAt', '>', clock.now() - LIMITS.signInIdleMs)
    .orderBy('key', 'desc')
    .execute();
  return sessions.map(({ key, id, device, createdAt, lastUsedAt }) => ({
    id,
    device,
    createdAt: toInstant(createdAt),
    lastUsedAt: toInstant(lastUsedAt),
    current: key === viewer.sessionKey,
  }));
}

export const endSignIn = (ctx: Context, viewer: Viewer, which: { id: string } | { key: number }) =>
  transact(ctx, async ({ sql, emit }) => {
    const ended = await sql
      .deleteFrom('sessions')
      .where((eb) => eb.and({ ...which, memberKey: viewer.key }))
      .returning('key')
      .executeTakeFirst();
    if (!ended) throw refusal('not_found');
    emit({ type: 'access', members: [viewer.key] });
  });
