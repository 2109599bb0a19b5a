import { createHmac, randomInt, randomUUID } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import { fieldRefusal, refusal } from '#core/contract/errors.ts';
import type { Language } from '#core/languages.ts';
import { LIMITS } from '#core/limits.ts';
import { DAY } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { refund, spend, spendAt } from '#server/db/rate-limits.ts';
import { transact, type Change } from '#server/events/change.ts';
import type { Body } from '#server/http/handler.ts';
import { hashAddress, isEmail, readEmail, readPhone } from './address.ts';
import { codeTexts } from './texts.ts';

type CodeRequest = Body<'POST /auth/code'>;

const hashCode = ({ keys }: Context, challenge: string, code: string) =>
  createHmac('sha256', keys.codes).update(`${challenge} ${code}`).digest('base64url');

/** One IPv6 subscriber holds a whole /64. */
function networkOf(ip: string) {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

function addressOf({ sms, settings }: Context, { email, phone, region }: CodeRequest) {
  if (email !== undefined || phone === undefined) return readEmail(email ?? '');
  const { number, country = '' } = readPhone(phone, region ?? settings.SMS_COUNTRIES[0]);
  const listed =
    settings.lifted?.networkLimits === true || settings.SMS_COUNTRIES.includes(country);
  if (!sms || !listed) throw fieldRefusal('phone', 'phone_not_offered');
  return number;
}

/** Not through the outbox, which would store the code in clear. */
async function deliver(ctx: Context, to: string, language: Language, code: string) {
  const { subject, mail, sms } = codeTexts[language](code);
  try {
    return await (isEmail(to)
      ? ctx.mail.send({ to, subject, text: mail })
      : ctx.sms?.send({ to, text: sms }));
  } catch (err) {
    ctx.log.error({ err }, 'code not sent');
    return 'failed';
  }
}

export async function sendCode(ctx: Context, request: CodeRequest, ip: string) {
  const { language } = request;
  const address = addressOf(ctx, request);
  const who = hashAddress(ctx, address);
  const id = randomUUID();
  const code = String(randomInt(10 ** LIMITS.code.digits)).padStart(LIMITS.code.digits, '0');

  await transact(ctx, async (change) => {
    await spend(change, 'codeSpacing', who);
    await spend(change, 'codesPerAddress', who);
    if (!ctx.settings.lifted?.networkLimits) {
      await spend(change, 'codesPerNetwork', hashAddress(ctx, networkOf(ip)));
    }
    if (!isEmail(address)) {
      await spendAt(change, 'smsBudget', 'server', {
        most: ctx.settings.SMS_DAILY_BUDGET,
        perMs: DAY,
      });
    }
    const expiresAt = change.now + LIMITS.code.lifeMs;
    await change.sql
      .insertInto('challenges')
      .values({ id, address, language, codeHash: hashCode(ctx, id, code), tries: 0, expiresAt })
      .execute();
  });

  const outcome = await deliver(ctx, address, language, code);
  if (outcome === 'sent') return id;
  if (outcome === 'refused') {
    throw isEmail(address)
      ? fieldRefusal('email', 'invalid_email')
      : fieldRefusal('phone', 'invalid_phone');
  }
  // The fault is ours, so it does not count against the member.
  await transact(ctx, async (change) => {
    await refund(change, 'codeSpacing', who);
    await refund(change, 'codesPerAddress', who);
  });
  throw refusal('code_not_sent');
}

/** Uses up a code, and in the same transaction does what it was proof for. */
export async function redeemCode<T>(
  ctx: Context,
  { challenge: id, code }: { challenge: string; code: string },
  then: (change: Change, proven: { address: string; language: Language }) => Promise<T>,
): Promise<T> {
  const outcome = await transact(ctx, async (change) => {
    const challenge = await change.sql
      .updateTable('challenges')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('id', '=', id)
      .where('tries', '<', LIMITS.code.tries)
      .where('expiresAt', '>', change.now)
      .returning(['address', 'language', 'codeHash'])
      .executeTakeFirst();
    if (!challenge) throw fieldRefusal('code', 'code_expired');

    // Every try counts as a failure until it proves right, so that none slips past the limit.
    const who = hashAddress(ctx, challenge.address);
    await spend(change, 'codeFailures', who);
    if (challenge.codeHash !== hashCode(ctx, id, code.replace(/[\s-]/g, ''))) return null;
    await refund(change, 'codeFailures', who);
    await change.sql.deleteFrom('challenges').where('address', '=', challenge.address).execute();
    return { result: await then(change, challenge) };
  });
  // Refused only now, or the count of tries would be rolled back.
  if (!outcome) throw fieldRefusal('code', 'wrong_code');
  return outcome.result;
}
