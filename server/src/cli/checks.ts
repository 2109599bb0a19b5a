import { randomUUID } from 'node:crypto';
import { mkdir, statfs } from 'node:fs/promises';
import { SECOND } from '#core/time.ts';
import { checkExpoPush } from '#server/adapters/expo-push.ts';
import { openDatabase } from '#server/db/open.ts';
import { isLoopback } from '#server/loopback.ts';
import { OperatorError } from '#server/operator-error.ts';
import { SETTING_NAMES, type Settings } from '#server/settings.ts';
import { ENV_FILE, readEnvFile } from './env-file.ts';
import { mailOf, photosOf, smsOf } from './ports.ts';

export interface Check {
  name: string;
  /** What to do when `run` throws. */
  advice: string;
  run(
    settings: Settings,
    sendTo: { mailTo?: string; smsTo?: string },
  ): Promise<{ level: 'ok' | 'note'; text: string }>;
}

const ok = (text: string) => ({ level: 'ok', text }) as const;
const note = (text: string) => ({ level: 'note', text }) as const;

const TRIAL = 'Proximity can reach you here.';

const settingsCheck: Check = {
  name: 'Settings',
  advice: `Check ${ENV_FILE}.`,
  async run({ OPERATOR_NAME, OPERATOR_EMAIL }) {
    const unknown = new Set(Object.keys(readEnvFile())).difference(new Set(SETTING_NAMES));
    if (unknown.size > 0) return note(`Not settings of the server: ${[...unknown].join(', ')}.`);
    return OPERATOR_NAME && OPERATOR_EMAIL
      ? ok('All understood.')
      : note('Set OPERATOR_NAME and OPERATOR_EMAIL: the legal pages say who answers members.');
  },
};

const database: Check = {
  name: 'Database',
  advice: 'Check DATABASE_URL and that PostgreSQL is up; for SQLite, that DATA_DIR is writable.',
  async run(settings) {
    const db = await openDatabase(settings);
    await db
      .write(async ({ schema }) => {
        await schema.createTable('doctor').addColumn('key', 'integer').execute();
        await schema.dropTable('doctor').execute();
      })
      .finally(db.close);
    return ok(`${db.engine === 'sqlite' ? 'SQLite' : 'PostgreSQL'} takes writes.`);
  },
};

const disk: Check = {
  name: 'Disk',
  advice: 'Point DATA_DIR at a folder that this user may write to.',
  async run({ DATA_DIR }) {
    await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
    const { bavail, bsize } = await statfs(DATA_DIR);
    const gigabytes = (bavail * bsize) / 1e9;
    const free = `${gigabytes.toFixed(1)} GB free in ${DATA_DIR}.`;
    if (gigabytes < 0.1) throw new OperatorError(`${free} Make room, or move DATA_DIR.`);
    return gigabytes < 1 ? note(`${free} Make room soon.`) : ok(free);
  },
};

const photos: Check = {
  name: 'Photos',
  advice: 'Check that DATA_DIR is writable; with S3_URL, the bucket and the other S3_ settings.',
  async run(settings) {
    const store = photosOf(settings);
    const name = randomUUID();
    await store.put(name, Buffer.from(name));
    const stored = await store.get(name);
    await store.delete(name);
    if (String(stored) !== name) throw new Error('A stored file did not come back.');
    return ok(`Stored, read and deleted a file ${settings.S3_URL ? 'in the bucket' : 'on disk'}.`);
  },
};

const mail: Check = {
  name: 'Mail',
  advice: 'Check the host, port, user and password in SMTP_URL, and that MAIL_FROM may send.',
  async run(settings, { mailTo: to }) {
    const sender = mailOf(settings);
    await sender.check();
    if (!to) return ok('The SMTP server lets us in. Add --mail-to to send a real mail.');
    const outcome = await sender.send({ to, subject: TRIAL, text: TRIAL });
    if (outcome === 'refused') throw new OperatorError(`The SMTP server refuses mail to ${to}.`);
    return ok(`Sent a mail to ${to}. Check that it is not taken for spam.`);
  },
};

const sms: Check = {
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

const push: Check = {
  name: 'Push',
  advice: "Let this machine reach Expo's push service (exp.host), and check EXPO_ACCESS_TOKEN.",
  async run({ EXPO_ACCESS_TOKEN }) {
    await checkExpoPush(EXPO_ACCESS_TOKEN);
    return ok("Expo's push service answers.");
  },
};

const https: Check = {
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

export const CHECKS = [settingsCheck, database, disk, photos, mail, sms, push, https];
