import { resolve } from 'node:path';
import { z } from 'zod';
import { readPair } from './features/places/import/lists/degrees.ts';
import { OperatorError } from './operator-error.ts';

const text = z.string();

const wholeNumber = (max: number, min = 0) => {
  const error = `must be a whole number from ${min} to ${max}, in digits alone`;
  const inRange = z.number().min(min, error).max(max, error);
  return text.regex(/^\d+$/, error).transform(Number).pipe(inRange);
};

const listOf = (item: z.ZodType<string, string>) =>
  text.transform((value) => value.split(/[\s,;]+/).filter(Boolean)).pipe(z.array(item));

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, hostname: /./, abort: true, error: `must look like ${example}` });

const webAddress = (example: string) => address(/^https?$/, example);

/** A deleted account must have left the backups too by then. */
const LONGEST_ERASURE_DAYS = 30;

const ENCODED = '(percent-encode any % # / ? or @ in the password)';

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'must list the addresses of your proxies: an IP address, a range such as 10.0.0.0/24, loopback or uniquelocal',
);

const point = text.transform((value, { addIssue }) => {
  try {
    return readPair(value);
  } catch {
    addIssue('must be a latitude and a longitude, such as 47.218, -1.553');
    return z.NEVER;
  }
});

const schema = z.object({
  PORT: wholeNumber(65_535).default(3000),
  HOST: text.default('127.0.0.1'),
  /** An origin: no path and no final slash. */
  PUBLIC_URL: webAddress('https://town.example.org')
    .refine((url) => new URL(url).pathname === '/', 'must have no path: use a subdomain')
    .transform((url) => new URL(url).origin)
    .optional(),
  /** Only these peers are believed when they send X-Forwarded-For. */
  TRUST_PROXY: listOf(text.toLowerCase().pipe(proxy)).default([]),
  DATA_DIR: text.default('data'),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: `must look like postgres://user:password@host/database ${ENCODED}. Leave it out to use SQLite`,
    })
    .optional(),
  /** Without it, one is made at first start and kept in the data folder. */
  SECRET: text.min(32, 'must be at least 32 random characters').optional(),
  /** Only `proximity rekey` reads it. */
  OLD_SECRET: text.optional(),

  /** Without it, the server makes no backups of its own. */
  BACKUP_DIR: text.optional(),
  BACKUP_DAYS: wholeNumber(LONGEST_ERASURE_DAYS, 1).default(7),

  SMTP_URL: address(/^smtps?$/, `smtp://user:password@mail.example.org:587 ${ENCODED}`).optional(),
  MAIL_FROM: text
    .regex(/^([^\s@<>]+@[^\s@<>]+|[^<>]*<[^\s@<>]+@[^\s@<>]+>)$/, {
      error: 'must look like hello@example.org or Our Town <hello@example.org>',
    })
    .optional(),

  TWILIO_ACCOUNT_SID: text.regex(/^AC\w+$/, 'must start with AC').optional(),
  TWILIO_AUTH_TOKEN: text.optional(),
  /** A number, a sender name or the SID of a messaging service. */
  TWILIO_FROM: text.optional(),
  TWILIO_URL: webAddress('https://api.twilio.com').default('https://api.twilio.com'),
  SMS_COUNTRIES: listOf(
    text.toUpperCase().regex(/^[A-Z]{2}$/, 'must list two-letter country codes, such as FR,CH'),
  ).default([]),
  SMS_DAILY_BUDGET: wholeNumber(1_000_000).default(200),

  /** Needed only if the Expo project has push security turned on. */
  EXPO_ACCESS_TOKEN: text.optional(),

  /** The address of the bucket. Without it, photos are kept in the data folder. */
  S3_URL: webAddress('https://s3.example.org/bucket').optional(),
  S3_REGION: text.default('us-east-1'),
  S3_ACCESS_KEY_ID: text.optional(),
  S3_SECRET_ACCESS_KEY: text.optional(),

  /** A web build to serve in place of the package's own. */
  WEB_ROOT: text.transform((path) => resolve(path)).optional(),
  /** TileJSON of tiles in the OpenMapTiles schema. Unused once a town's streets are imported. */
  MAP_TILES_URL: z
    .union([z.url({ protocol: /^https?$/ }), z.literal('none')], 'must be a web address, or none')
    .default('https://tiles.openfreemap.org/planet'),

  TOWN_NAME: text.default('Proximity'),
  TOWN_CENTRE: point.optional(),
  OPERATOR_NAME: text.optional(),
  OPERATOR_EMAIL: z.email('must be an e-mail address').optional(),

  /** Past this mean event-loop delay, requests get a 503. 0 turns that off. */
  MAX_LAG_MS: wholeNumber(60_000).default(1000),
  /** Past this many requests being worked on, more get a 503. */
  MAX_REQUESTS: wholeNumber(1_000_000).default(5000),
  /** Without it, /metrics does not exist. */
  METRICS_TOKEN: text.min(16, 'must be at least 16 random characters').optional(),
  LOG_LEVEL: text
    .toLowerCase()
    .pipe(
      z.enum(
        ['silent', 'error', 'warn', 'info', 'debug'],
        'must be silent, error, warn, info or debug',
      ),
    )
    .default('info'),
});

export const SETTING_NAMES = schema.keyof().options;
export type SettingName = (typeof SETTING_NAMES)[number];

/** One setting of a group calls for the others, and for those after it. */
const GROUPS: [together: SettingName[], alsoNeeded: SettingName[]][] = [
  [['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM'], ['SMS_COUNTRIES']],
  // Servers that share a bucket share no data folder, so each would make a secret of its own.
  [['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'], ['SECRET']],
];

/** Limits that only code can lift. The demo lifts them; no setting does. */
interface Lifted {
  networkLimits?: boolean;
  /** A ping marked `simulated` skips the limits on accuracy, spacing and speed. */
  simulatedPings?: boolean;
  /** Open with no end given lasts until switched off. */
  openLasts?: boolean;
}

export type Settings = z.infer<typeof schema> & { lifted?: Lifted };
export type Environment = Record<string, string | undefined>;

/** The e-mail address at which the operator is reached. */
export const contactOf = ({ OPERATOR_EMAIL, MAIL_FROM }: Settings) =>
  OPERATOR_EMAIL ?? MAIL_FROM?.replace(/.*<|>/g, '');

/** Names every problem at once. It never repeats a value, since many are secret. */
export function readSettings(env: Environment): Settings {
  const given: Environment = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]),
  );
  const parsed = schema.safeParse(given);
  const problems = new Set(
    parsed.error?.issues.map(({ path, message }) => `${String(path[0])} ${message}.`),
  );
  for (const [together, alsoNeeded] of GROUPS) {
    const present = together.find((name) => given[name]);
    const missing = [...together, ...alsoNeeded].filter((name) => !given[name]);
    if (present) for (const name of missing) problems.add(`${name} is needed with ${present}.`);
  }
  if (!parsed.success || problems.size > 0) throw new OperatorError([...problems].join('\n'));
  return parsed.data;
}
