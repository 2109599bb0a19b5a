import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';

interface Props {
  /** Whose request it is, for screen readers. */
  name: string;
  accept: () => unknown;
  decline: () => unknown;
}

export function YesOrNo({ name, accept, decline }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        small
        kind="quiet"
        label={t('requests.decline')}
        spokenLabel={t('requests.declineFrom', { name })}
        onPress={decline}
      />
      <Button
        small
        label={t('requests.accept')}
        spokenLabel={t('requests.acceptFrom', { name })}
        onPress={accept}
      />
    </>
  );
}
