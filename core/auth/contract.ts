import { z } from 'zod';
import { byId, id, instant, list, text } from '../contract/fields.ts';
import type { ErrorTable, RouteTable } from '../contract/route.ts';
import { LANGUAGES } from '../languages.ts';

const signIn = z.object({
  id,
  device: z.enum(['ios', 'android', 'web']).nullable(),
  createdAt: instant,
  lastUsedAt: instant,
  current: z.boolean(),
});
export type SignIn = z.infer<typeof signIn>;

export const authRoutes = {
  'GET /server': {
    summary: 'What this server is called and what it offers',
    access: 'public',
    response: z.object({
      name: z.string(),
      contact: z.string().nullable(),
      phoneSignIn: z.boolean(),
    }),
  },
  'POST /auth/code': {
    summary: 'Send a one-time code by e-mail or SMS',
    access: 'public',
    body: z.object({
      email: text(254).optional(),
      phone: text(40).optional(),
      /** The country in which to read a phone number that has no +. */
      region: z
        .string()
        .regex(/^[a-z]{2}$/i)
        .optional(),
      language: z.enum(LANGUAGES).default('en'),
    }),
    response: z.object({ challenge: id }),
  },
  'POST /auth/session': {
    summary: 'Exchange a code for a token, or for an HttpOnly cookie',
    access: 'public',
    body: z.object({
      challenge: id,
      code: text(40),
      cookie: z.boolean().default(false),
      device: signIn.shape.device.default(null),
    }),
    response: z.object({ token: z.string().optional(), memberId: id, onboarded: z.boolean() }),
  },
  'DELETE /auth/session': { summary: 'Sign out', access: 'signedIn' },
  'GET /me/sign-ins': {
    summary: 'The devices that are signed in',
    access: 'signedIn',
    response: list(signIn),
  },
  'DELETE /me/sign-ins/:id': { summary: 'End one sign-in', access: 'signedIn', params: byId },
} satisfies RouteTable;

export const authErrors = {
  invalid_email: [400, 'This is not an e-mail address.'],
  invalid_phone: [400, 'This is not a mobile number. Start with + and the country code.'],
  phone_not_offered: [400, 'This server sends no SMS to that country. Sign in by e-mail.'],
  wrong_code: [400, 'This is not the code that was sent.'],
  code_expired: [400, 'This code no longer works. Ask for a new one.'],
  suspended: [403, 'This account is suspended.'],
  code_not_sent: [503, 'The code could not be sent. Try again shortly.'],
} satisfies ErrorTable;
