import type { FastifyReply, FastifyRequest } from 'fastify';
import { refusal } from '#core/contract/errors.ts';
import { DAY, SECOND } from '#core/time.ts';
import type { Context } from '#server/context.ts';

const COOKIE = 'proximity';
/** The longest that browsers keep one. The server ends an idle sign-in sooner. */
const COOKIE_LIFE_MS = 400 * DAY;

/** A browser sends the cookie whichever page asks, so a request that relies on it must be ours. */
export function assertOwnOrigin({ settings }: Context, { headers, method }: FastifyRequest) {
  const plainRead = method === 'GET' && !headers.upgrade;
  if (headers.origin === undefined && plainRead) return;
  const from = URL.parse(headers.origin ?? '');
  const own =
    from?.origin === URL.parse(settings.PUBLIC_URL ?? '')?.origin || from?.host === headers.host;
  if (!from || !own)
    throw refusal('forbidden', { message: 'This request comes from another site.' });
}

/** The request's token: from `Authorization`, or from the cookie once its Origin is checked. */
export function tokenOf(ctx: Context, request: FastifyRequest): string | undefined {
  const { authorization, cookie } = request.headers;
  if (authorization) return /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  const token = cookie && request.server.parseCookie(cookie)[COOKIE];
  if (token) assertOwnOrigin(ctx, request);
  return token;
}

const cookieOptions = ({ settings }: Context) =>
  ({
    path: '/api',
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.PUBLIC_URL?.startsWith('https:') ?? false,
  }) as const;

export function setTokenCookie(ctx: Context, reply: FastifyReply, token: string) {
  reply.setCookie(COOKIE, token, { ...cookieOptions(ctx), maxAge: COOKIE_LIFE_MS / SECOND });
}

export function clearTokenCookie(ctx: Context, reply: FastifyReply) {
  if (!reply.request.headers.authorization) reply.clearCookie(COOKIE, cookieOptions(ctx));
}
