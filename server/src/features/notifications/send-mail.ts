import { DAY } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { errorCode } from '#server/db/faults.ts';
import type { Change } from '#server/events/change.ts';
import type { Mail } from '#server/ports/mail.ts';
import { nextTryAt } from './retry.ts';

const GIVE_UP_MS = 5 * DAY;

/** Sends a mail once the change commits. With `memberKey`, it is erased with that account. */
export async function queueMail(change: Change, mail: Mail, memberKey?: number): Promise<void> {
  await change.sql
    .insertInto('mailQueue')
    .values({ ...mail, memberKey: memberKey ?? null, createdAt: change.now, dueAt: change.now })
    .execute();
  change.emit({ type: 'mail' });
}

const nextMail = ({ db, clock }: Context) =>
  db.read
    .selectFrom('mailQueue')
    .selectAll()
    .where('dueAt', '<=', clock.now())
    .orderBy('dueAt')
    .orderBy('key')
    .limit(1)
    .executeTakeFirst();

/** A failure ends the run and sends that mail to the back, so it can hold up no other for long. */
export async function sendMail(ctx: Context): Promise<void> {
  for (let mail = await nextMail(ctx); mail; mail = await nextMail(ctx)) {
    const { key, to, subject, text, createdAt } = mail;
    const outcome = await ctx.mail.send({ to, subject, text }).catch((error: unknown) => {
      // A mail server's message may quote the address.
      ctx.log.warn({ cause: errorCode(error) }, 'mail not sent');
      return 'failed';
    });
    const now = ctx.clock.now();
    if (outcome === 'failed' && now - createdAt < GIVE_UP_MS) {
      const dueAt = nextTryAt(createdAt, now);
      await ctx.db.write((sql) =>
        sql.updateTable('mailQueue').set({ dueAt }).where('key', '=', key).execute(),
      );
      return;
    }
    if (outcome !== 'sent') ctx.log.warn({ outcome }, 'mail dropped');
    await ctx.db.write((sql) => sql.deleteFrom('mailQueue').where('key', '=', key).execute());
  }
}
