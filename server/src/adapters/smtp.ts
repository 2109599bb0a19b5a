import { createTransport } from 'nodemailer';
import { SECOND } from '#core/time.ts';
import { isLoopback } from '#server/loopback.ts';
import type { MailSender } from '#server/ports/mail.ts';

const TIMEOUT = 10 * SECOND;

/** The enhanced status codes of class 5.7: "relaying denied" and the like, our fault. */
const POLICY = /^5\d\d[ -]5\.7\./;

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** A malformed address fails before any reply, so it has no response code. */
const blamesTheRecipient = ({ code, command, response = '', responseCode = 500 }: SmtpError) =>
  code === 'EENVELOPE' && command !== 'MAIL FROM' && responseCode >= 500 && !POLICY.test(response);

/** Sign-in codes leave this machine encrypted, unless the URL ends in `?requireTLS=false`. */
export const encryptionFor = ({ hostname, searchParams }: URL) =>
  isLoopback(hostname)
    ? // No authority certifies a loopback name, and nobody can sit in between.
      { tls: { rejectUnauthorized: false } }
    : { requireTLS: searchParams.get('requireTLS') !== 'false' };

export function smtpSender(url: string, from: string): MailSender & { check(): Promise<unknown> } {
  const transport = createTransport({
    url,
    ...encryptionFor(new URL(url)),
    dnsTimeout: TIMEOUT,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });

  return {
    check: () => transport.verify(),
    async send({ to, subject, text }) {
      try {
        // As an object, so that a comma in it cannot add a recipient.
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
        return 'sent';
      } catch (error) {
        if (blamesTheRecipient(error as SmtpError)) return 'refused';
        throw error;
      }
    },
  };
}
