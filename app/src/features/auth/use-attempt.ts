import { useState } from 'react';
import { ApiError, isWorthRetrying, type FailureCode } from '#core/api-error.ts';
import { failureText } from '@/i18n/errors';
import { useAction } from '@/ui/use-action';

const ABOUT_THE_FIELD: FailureCode[] = [
  'invalid',
  'required',
  'too_long',
  'invalid_email',
  'invalid_phone',
  'phone_not_offered',
  'wrong_code',
  'code_expired',
];

/** One step of signing in. Its failure stays on screen: beside the field, or else in a banner. */
export function useAttempt<Input extends unknown[]>(step: (...input: Input) => Promise<unknown>) {
  const [failure, setFailure] = useState<ApiError>();
  const { run, busy } = useAction(async (...input: Input) => {
    setFailure(undefined);
    await step(...input).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
      setFailure(error);
    });
  });
  const aboutTheField = failure && ABOUT_THE_FIELD.includes(failure.code);
  return {
    run,
    busy,
    clear: () => setFailure(undefined),
    fieldError: aboutTheField ? failureText(failure) : undefined,
    failure: aboutTheField ? undefined : failure?.body,
    worthRetrying: isWorthRetrying(failure),
  };
}
