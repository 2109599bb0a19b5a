import { ApiError } from '#core/api-error.ts';

/** The server says that this is not, or is no longer, the member's to see. */
export const isGone = (error: unknown) =>
  error instanceof ApiError && [400, 403, 404].includes(error.status);
