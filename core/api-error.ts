import type { ErrorCode } from './contract/errors.ts';

/** `offline` and `timeout` never come from the server: a client raises them when it gets no answer. */
export type FailureCode = ErrorCode | 'offline' | 'timeout';

export interface Failure {
  code: FailureCode;
  message: string;
  /** For a form: what is wrong with each field. */
  fields?: Record<string, ErrorCode>;
  /** The name of the limit that was passed. */
  limit?: string;
  retryAfterSeconds?: number;
  /** A moderator's words to a suspended member. */
  reason?: string;
}

/** Thrown by the server to refuse a request, and by every client when a call fails. */
export class ApiError extends Error {
  /** 0 when no answer came. */
  readonly status: number;
  readonly code: FailureCode;
  readonly body: Failure;

  constructor(status: number, body: Failure) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.body = body;
  }
}

/** The network or the server failed, and not the request: sent again, it may get through. */
export const isWorthRetrying = (error: unknown) =>
  error instanceof ApiError && (error.status === 0 || error.status >= 500);
