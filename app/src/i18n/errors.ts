import { ApiError } from '#core/api-error.ts';
import { SECOND } from '#core/time.ts';
import { i18n } from './i18n';
import { duration } from './times';

/** The words for a code of the server or of a form, from whichever feature's `errors` has it. */
export function errorText(code: string): string {
  const features = Object.keys(i18n.getDataByLanguage(i18n.language)?.translation ?? {});
  const key = features.map((feature) => `${feature}.errors.${code}`).find((at) => i18n.exists(at));
  return i18n.t((key ?? 'common.errors.invalid') as 'common.errors.invalid');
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
