import { ApiError } from '#core/api-error.ts';
import { SECOND } from '#core/time.ts';
import * as en from './en';
import { i18n } from './i18n';
import { duration } from './times';

const features = Object.entries(en);

/** The words for a code of the server or of a form, from whichever feature's `errors` has it. */
export function errorText(code: string): string {
  const [feature] = features.find(([, texts]) => 'errors' in texts && code in texts.errors) ?? [];
  if (!feature) return i18n.t('common.errors.invalid');
  return i18n.t(`${feature}.errors.${code}` as 'common.errors.invalid');
}

/** What to tell the member about anything that was thrown. */
export function failureText(error: unknown): string {
  if (!(error instanceof ApiError)) return errorText('internal');
  const { code, fields = {}, retryAfterSeconds } = error.body;
  if (code === 'rate_limited' && retryAfterSeconds) {
    return i18n.t('common.waitFor', { duration: duration(retryAfterSeconds * SECOND) });
  }
  return errorText(Object.values(fields)[0] ?? code);
}
