import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { ApiError } from '#core/api-error.ts';
import { refusal } from '#core/contract/errors.ts';
import { isDiskFull, isOrphan, isOutage, isOutOfRange } from '#server/db/faults.ts';
import { sendAndLinger } from './linger.ts';

const OUTAGE_RETRY_SECONDS = 5;

function explain(error: FastifyError, request: FastifyRequest): ApiError {
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const message = `The body is over this route's limit of ${request.routeOptions.bodyLimit / 1024} KiB.`;
    return refusal('too_large', { limit: 'bodyBytes', message });
  }
  if (status === 415) return refusal('unsupported_type');
  if (status === 403 || status === 404 || isOrphan(error)) return refusal('not_found');
  if (status < 500) return refusal('invalid', { message: 'The request could not be read.' });
  if (isOutOfRange(error)) return refusal('out_of_range');
  if (isDiskFull(error)) return refusal('storage_full');
  if (status === 503 || isOutage(error)) {
    return refusal('unavailable', { retryAfterSeconds: OUTAGE_RETRY_SECONDS });
  }
  return refusal('internal');
}

/** Every failure leaves as `{code, message}`. */
export const errorSender =
  (log: Logger) =>
  (error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) => {
    const { status, body } = error instanceof ApiError ? error : explain(error, request);
    if (status >= 500 && !(error instanceof ApiError)) {
      // The route's pattern, since a URL may hold a position.
      log.error({ err: error, route: request.routeOptions.url }, 'request failed');
    }
    if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
    void sendAndLinger(reply.code(status).type('application/json'), JSON.stringify(body));
  };
