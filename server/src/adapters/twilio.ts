import { LIMITS } from '#core/limits.ts';
import { SECOND } from '#core/time.ts';
import type { SmsSender } from '#server/ports/sms.ts';

/** Invalid, cannot take SMS, no route, opted out. */
const BAD_NUMBER = new Set([21211, 21614, 21612, 21610]);

interface TwilioAccount {
  url: string;
  sid: string;
  token: string;
  from: string;
}

interface TwilioFailure {
  code: number;
  message: string;
}

const asError = ({ code, message }: TwilioFailure) =>
  // Twilio's messages quote the number, which must stay out of the log.
  new Error(`Twilio answered ${code}: ${message.replace(/\+\d[\dX]+/g, '(number)')}`);

export function twilioSender(account: TwilioAccount): SmsSender & { check(): Promise<void> } {
  const { url, sid, token, from } = account;

  async function failureOf(path: string, form?: Record<string, string>) {
    const response = await fetch(new URL(`/2010-04-01/Accounts/${sid}/${path}`, url), {
      method: form ? 'POST' : 'GET',
      headers: { authorization: `Basic ${btoa(`${sid}:${token}`)}` },
      body: form && new URLSearchParams(form),
      signal: AbortSignal.timeout(10 * SECOND),
    });
    // A gateway in front of Twilio fails in HTML.
    const body = (await response.json().catch(() => ({}))) as Partial<TwilioFailure>;
    return response.ok ? null : { code: response.status, message: response.statusText, ...body };
  }

  return {
    async send({ to, text }) {
      const failure = await failureOf('Messages.json', {
        To: to,
        Body: text,
        [/^MG[\da-f]{32}$/i.test(from) ? 'MessagingServiceSid' : 'From']: from,
        // Twilio would otherwise hold a text for hours, long after its code has expired.
        ValidityPeriod: String(LIMITS.code.lifeMs / SECOND),
      });
      if (!failure) return 'sent';
      if (BAD_NUMBER.has(failure.code)) return 'refused';
      throw asError(failure);
    },
    async check() {
      const failure = await failureOf('Messages.json?PageSize=1');
      if (failure) throw asError(failure);
    },
  };
}
