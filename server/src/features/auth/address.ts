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

/** Stands for an address in rows that outlive its account. */
export const hashAddress = ({ keys }: Pick<Context, 'keys'>, address: string) =>
  createHmac('sha256', keys.addresses).update(address).digest('base64url');
