import { z } from 'zod';

const commaList = z.string().transform((value) => value.toUpperCase().match(/[A-Z]+/g) ?? []);

const schema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url().optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.string().optional(),
  /** Without it, one is made at first start and kept in the data folder. */
  SECRET: z.string().min(32).optional(),
  SMTP_URL: z.url().optional(),
  MAIL_FROM: z.string().optional(),
  SMS_COUNTRIES: commaList.default([]),
  SMS_DAILY_BUDGET: z.coerce.number().int().min(0).default(200),
  TOWN_NAME: z.string().default('Proximity'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Limits that only code can lift. The demo lifts them; no setting does. */
interface Lifted {
  networkLimits?: boolean;
}

export type Settings = z.infer<typeof schema> & { lifted?: Lifted };

export const readSettings = (env: Record<string, string | undefined>): Settings =>
  schema.parse(env);
