import { SECOND } from '#core/time.ts';
import { checkExpoPush } from '#server/adapters/expo-push.ts';
import { isLoopback } from '#server/loopback.ts';
import { OperatorError } from '#server/operator-error.ts';
import { mailOf, smsOf } from '../ports.ts';
import { note, ok, type Check } from './check.ts';

const TRIAL = 'Proximity can reach you here.';

export const mail: Check = {
  name: 'Mail',
  advice: 'Check the host, port, user and password in SMTP_URL, and that MAIL_FROM may send.',
  require: mailOf,
  async run(settings, { mailTo: to }) {
    const sender = mailOf(settings);
    await sender.check();
    if (!to) return ok('The SMTP server lets us in. Add --mail-to to send a real mail.');
    const outcome = await sender.send({ to, subject: TRIAL, text: TRIAL });
    if (outcome === 'refused') throw new OperatorError(`The SMTP server refuses mail to ${to}.`);
    return ok(`Sent a mail to ${to}. Check that it is not taken for spam.`);
  },
};

export const sms: Check = {
  name: 'SMS',
  advice: 'Check TWILIO_ACCOUNT_SID, TWILIO_AUTH_TOKEN and TWILIO_FROM.',
  async run(settings, { smsTo: to }) {
    const sender = smsOf(settings);
    if (!sender && to) throw new OperatorError(`Set the TWILIO_ settings to text ${to}.`);
    if (!sender) return note('No TWILIO_ settings, so members sign in by e-mail only.');
    await sender.check();
    if (!to) return ok('Twilio lets us in. Add --sms-to to send a real text.');
    const outcome = await sender.send({ to, text: TRIAL });
    if (outcome === 'refused') throw new OperatorError(`Twilio cannot text ${to}.`);
    return ok(`Twilio has queued a text to ${to}.`);
  },
};

export const push: Check = {
  name: 'Push',
  advice: "Let this machine reach Expo's push service (exp.host), and check EXPO_ACCESS_TOKEN.",
  async run({ EXPO_ACCESS_TOKEN }) {
    await checkExpoPush(EXPO_ACCESS_TOKEN);
    return ok("Expo's push service answers.");
  },
};

export const https: Check = {
  name: 'HTTPS',
  advice: 'Check that PUBLIC_URL leads to your reverse proxy, and that its certificate is valid.',
  async run({ PUBLIC_URL, TRUST_PROXY, HOST, PORT }) {
    if (!PUBLIC_URL?.startsWith('https:')) {
      const problem = 'Browsers give no location without HTTPS.';
      if (PUBLIC_URL && isLoopback(new URL(PUBLIC_URL).hostname)) {
        return note(`${problem} ${PUBLIC_URL} will do on this machine alone.`);
      }
      throw new OperatorError(`${problem} Put a proxy in front and set PUBLIC_URL to its address.`);
    }
    if (TRUST_PROXY.length === 0) {
      throw new OperatorError(
        "Set TRUST_PROXY to your proxy's address, or all members share one sign-in limit.",
      );
    }
    const { status } = await fetch(`${PUBLIC_URL}/healthz`, {
      method: 'HEAD',
      signal: AbortSignal.timeout(10 * SECOND),
    });
    return status === 200
      ? ok(`${PUBLIC_URL} answers, with a valid certificate.`)
      : note(
          `The certificate is valid, but the answer is ${status}. Is the server up on ${HOST}:${PORT}?`,
        );
  },
};
