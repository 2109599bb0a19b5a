import { createHmac } from 'node:crypto';
import { domainToASCII } from 'node:url';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { fieldRefusal } from '#core/contract/errors.ts';
import type { Context } from '#server/context.ts';

const emailAddress = z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./);

export const isEmail = (address: string) => address.includes('@');

export function readEmail(typed: string): string {
  const email = typed
    .trim()
    .toLowerCase()
    .replace(/(?<=@)[^\s@/?#\\]+$/, domainToASCII);
  if (!emailAddress.safeParse(email).success) throw fieldRefusal('email', 'invalid_email');
  return email;
}

/** `region` is where a number with no country code is taken to be. */
export function readPhone(typed: string, region = '') {
  const country = region.toUpperCase();
  const phone = parsePhoneNumberFromString(
    typed.replace(/^00/, '+'),
    isSupportedCountry(country) ? country : undefined,
  );
  if (!phone?.isValid()) throw fieldRefusal('phone', 'invalid_phone');
  return phone;
}

/** An e-mail address, or a phone number with its + code. */
export function parseAddress(typed: string) {
  try {
    return isEmail(typed) ? readEmail(typed) : readPhone(typed).number;
  } catch {
    return undefined;
  }
}

/** Stands for an address in rows that outlive its account. */
export const hashAddress = ({ keys }: Pick<Context, 'keys'>, address: string) =>
  createHmac('sha256', keys.addresses).update(address).digest('base64url');

/** Mail providers ignore what follows a + in a name, and Gmail ignores its dots too. */
function mailboxOf(address: string) {
  const [name = '', domain] = address.replace(/(?<=.)\+.*@/, '@').split('@');
  if (domain === undefined) return address;
  const gmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return gmail ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

/** The same for every spelling of an address that reaches one inbox. */
export const hashMailbox = (ctx: Pick<Context, 'keys'>, address: string) =>
  hashAddress(ctx, mailboxOf(address));
