import type { FastifyRequest } from 'fastify';
import type { Context } from '#server/context.ts';

/** What a link that leaves the app starts with. */
export const originOf = ({ settings }: Context, { protocol, host }: FastifyRequest) =>
  URL.parse(settings.PUBLIC_URL ?? `${protocol}://${host}`)?.origin ?? '';
