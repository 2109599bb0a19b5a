import { useTranslation } from 'react-i18next';
import { ApiError } from '#core/api-error.ts';
import { useRead } from '@/data/read';
import { useSession } from '@/data/session';
import { Button } from '@/ui/Button';
import { Input } from '@/ui/fields/Input';
import { Stack } from '@/ui/Stack';
import { sendCode, type Address, type SentCode } from './sent-code';
import { SignInFailure } from './SignInFailure';
import { useAttempt } from './use-attempt';

interface Props {
  address: Address;
  onChange: (address: Address) => void;
  onSent: (sent: SentCode) => void;
}

export function AddressForm({ address, onChange, onSent }: Props) {
  const { t } = useTranslation();
  const { by, text } = address;
  const offersPhone = useRead('GET /server').data?.phoneSignIn;
  const { refusal } = useSession();
  const attempt = useAttempt(async () => {
    if (!text.trim()) throw new ApiError(400, { code: `invalid_${by}`, message: 'Empty.' });
    onSent(await sendCode({ by, text: text.trim() }));
  });
  const other = by === 'email' ? 'phone' : 'email';
  const keyboard = by === 'email' ? 'email' : 'tel';

  function change(next: Address) {
    attempt.clear();
    onChange(next);
  }

  return (
    <Stack>
      <SignInFailure failure={attempt.failure ?? refusal} />
      <Input
        label={t(`auth.${by}.label`)}
        placeholder={t(`auth.${by}.example`)}
        value={text}
        error={attempt.fieldError}
        inputMode={keyboard}
        autoComplete={keyboard}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChange={(typed) => change({ by, text: typed })}
        onSubmitEditing={attempt.run}
      />
      <Button
        label={attempt.worthRetrying ? t('common.retry') : t('auth.getCode')}
        busy={attempt.busy}
        onPress={attempt.run}
      />
      {offersPhone && (
        <Button
          small
          kind="quiet"
          label={t(`auth.${other}.instead`)}
          onPress={() => change({ by: other, text: '' })}
        />
      )}
    </Stack>
  );
}
