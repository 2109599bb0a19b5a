import { useTranslation } from 'react-i18next';
import { ApiError, type Failure } from '#core/api-error.ts';
import { useRead } from '@/data/read';
import { failureText } from '@/i18n/errors';
import { Banner } from '@/ui/Banner';

export function SignInFailure({ failure }: { failure: Failure | undefined }) {
  const { t } = useTranslation();
  const contact = useRead('GET /server').data?.contact;
  if (!failure) return null;
  const what = failureText(new ApiError(0, failure));
  if (failure.code !== 'suspended') return <Banner tone="danger" text={what} />;
  const lines = [
    failure.reason && t('auth.suspendedFor', { reason: failure.reason }),
    contact && t('auth.appeal', { contact }),
  ];
  return <Banner tone="danger" title={what} text={lines.filter(Boolean).join('\n')} />;
}
