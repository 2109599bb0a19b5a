import type { FailureCode } from '#core/api-error.ts';

export const refused = (call: Promise<unknown>, code: FailureCode) =>
  expect(call).rejects.toMatchObject({ code });
