import { ApiError, type Failure } from '../api-error.ts';
import { authErrors } from '../auth/contract.ts';
import { chatErrors } from '../chat/contract.ts';
import { freeErrors } from '../free/contract.ts';
import { moderationErrors } from '../moderation/contract.ts';
import { momentsErrors } from '../moments/contract.ts';
import { peopleErrors } from '../people/contract.ts';
import { profileErrors } from '../profile/contract.ts';
import type { ErrorTable } from './route.ts';

const commonErrors = {
  invalid: [400, 'Something in the request is not valid.'],
  required: [400, 'This is required.'],
  too_long: [400, 'This text is too long.'],
  too_many: [400, 'There are too many of these.'],
  out_of_range: [400, 'This value is out of range.'],
  signed_out: [401, 'Sign in first.'],
  not_onboarded: [403, 'Add a profile and a photo first.'],
  forbidden: [403, 'You may not do this.'],
  not_found: [404, 'There is nothing here.'],
  too_large: [413, 'The request is too large.'],
  unsupported_type: [415, 'This Content-Type is not accepted here.'],
  rate_limited: [429, 'A limit was reached. Try again later.'],
  internal: [500, 'The server failed. Try again.'],
  unavailable: [503, 'The server is busy or cannot reach its database. Try again shortly.'],
  storage_full: [507, "The server's disk is full, so nothing was saved."],
} satisfies ErrorTable;

export const errors = {
  ...commonErrors,
  ...authErrors,
  ...profileErrors,
  ...peopleErrors,
  ...momentsErrors,
  ...freeErrors,
  ...chatErrors,
  ...moderationErrors,
};

export type ErrorCode = keyof typeof errors;

export function refusal(code: ErrorCode, details: Partial<Omit<Failure, 'code'>> = {}): ApiError {
  const [status, message] = errors[code];
  return new ApiError(status, { code, message, ...details });
}

/** A refusal that a form shows beside one field. */
export const fieldRefusal = (field: string, code: ErrorCode) =>
  refusal(code, { fields: { [field]: code } });
