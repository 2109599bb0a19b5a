import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { allowWhileOpen, canLocate, useDeviceState } from './access';
import { useDevice } from './device';
import { Disclosure } from './Disclosure';
import { Explanation } from './Explanation';
import { recorder } from './pings';
import { useFixes } from './use-fixes';
import { ZoneStep } from './ZoneStep';

interface Props {
  onDone: () => void;
  wholeScreen?: boolean;
}

/** "While using", then home, then the disclosure and "always". A browser stops after home. */
export function LocationSteps({ onDone, wholeScreen = true }: Props) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'whileOpen' | 'home' | 'background'>(() =>
    canLocate(useDevice.getState().access) ? 'home' : 'whileOpen',
  );
  const hasBackground = useDevice(({ access }) => access?.background !== 'unsupported');
  useDeviceState();
  useFixes();

  const ask = async () => (canLocate(await allowWhileOpen()) ? setStep('home') : onDone());
  const afterHome = () => (hasBackground ? setStep('background') : onDone());
  const skipHome = () => recorder.choose({ homeAsked: true }).then(afterHome);

  if (step === 'background') return <Disclosure wholeScreen={wholeScreen} onDone={onDone} />;
  if (step === 'home') {
    const decline = { label: t('presence.skipHome'), onPress: skipHome };
    return <ZoneStep wholeScreen={wholeScreen} kind="home" onAdded={afterHome} decline={decline} />;
  }
  return (
    <Explanation
      wholeScreen={wholeScreen}
      title={t('presence.whileOpen.title')}
      text={t('presence.whileOpen.text')}
      points={[
        [EyeOff, t('presence.whileOpen.exact')],
        [House, t('presence.whileOpen.home')],
        [Clock, t('presence.whileOpen.kept')],
      ]}
      accept={{ label: t('presence.allow'), onPress: ask }}
      decline={{ label: t('presence.notNow'), onPress: onDone }}
    />
  );
}
