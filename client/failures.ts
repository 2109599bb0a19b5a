import { isHTTPError, isTimeoutError } from 'ky';
import { ApiError, type Failure } from '#core/api-error.ts';

const isFailure = (body: unknown): body is Failure =>
  typeof body === 'object' && body !== null && 'code' in body && 'message' in body;

/** A proxy in front of the server answers with a page of its own. */
const proxyFailure = (status: number): Failure => ({
  code: status === 413 ? 'too_large' : 'unavailable',
  message: `The server's address answered with status ${status}.`,
});

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isHTTPError(error)) {
    const { status } = error.response;
    return new ApiError(status, isFailure(error.data) ? error.data : proxyFailure(status));
  }
  const unanswered: Failure = isTimeoutError(error)
    ? { code: 'timeout', message: 'The server did not answer in time.' }
    : { code: 'offline', message: 'The server could not be reached.' };
  return Object.assign(new ApiError(0, unanswered), { cause: error });
}
