import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '#core/languages.ts';
import { useSession } from '@/data/session';
import { LegalLinks } from '@/features/settings/LegalLinks';
import { chooseLanguage, LANGUAGE_NAMES } from '@/i18n/language';
import { fetchLaterScreens } from '@/navigation/later';
import { useCameForMoment } from '@/navigation/wanted-link';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Intro } from '@/ui/Intro';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { useWide } from '@/ui/theme';
import { Wordmark } from '@/ui/Wordmark';
import { AddressForm } from './AddressForm';
import { CodeScreen } from './CodeScreen';
import { Neighbourhood } from './Neighbourhood';
import { forgetSentCode, useSentCode, type Address } from './sent-code';

export function WelcomeScreen() {
  const { t, i18n } = useTranslation();
  const [address, setAddress] = useState<Address>({ by: 'email', text: '' });
  const [sent, setSent] = useSentCode();
  const cameForMoment = useCameForMoment();
  const { refusal } = useSession();
  const wide = useWide();
  useEffect(() => void (sent && fetchLaterScreens()), [sent]);

  if (sent) {
    const changeAddress = () => {
      setAddress(sent.to);
      setSent(undefined);
      void forgetSentCode();
    };
    return <CodeScreen key={sent.challenge} sent={sent} onSent={setSent} onBack={changeAddress} />;
  }
  return (
    <Screen
      narrow
      title={t('auth.welcome')}
      heading={<Wordmark />}
      actions={LANGUAGES.filter((language) => language !== i18n.language).map((language) => (
        <Button
          key={language}
          small
          kind="quiet"
          label={LANGUAGE_NAMES[language]}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    >
      {!wide && !cameForMoment && !refusal && <Neighbourhood />}
      <Stack gap="xl" style={wide && { marginVertical: 'auto' }}>
        {cameForMoment && <Banner tone="marigold" text={t('auth.forMoment')} />}
        <Intro title={t('auth.headline')} text={t('auth.promise')} />
        <AddressForm address={address} onChange={setAddress} onSent={setSent} />
      </Stack>
      <LegalLinks centred pages={['privacy', 'terms']} />
    </Screen>
  );
}
