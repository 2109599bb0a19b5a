import EyeOff from 'lucide-react-native/icons/eye-off';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { allowBackground } from './access';
import { Explanation } from './Explanation';

/** Google Play requires this before background location is asked for, by a dialog or in Settings. */
export function Disclosure({ onDone, wholeScreen }: { onDone: () => void; wholeScreen?: boolean }) {
  const { t } = useTranslation();
  return (
    <Explanation
      wholeScreen={wholeScreen}
      title={t('presence.disclosure.title')}
      text={t('presence.disclosure.text')}
      points={[
        [ShieldCheck, t('presence.disclosure.zones')],
        [Moon, t('presence.disclosure.night')],
        [EyeOff, t('presence.disclosure.stop')],
      ]}
      accept={{
        label: t('presence.disclosure.accept'),
        onPress: () => allowBackground().then(onDone),
      }}
      decline={{ label: t('presence.disclosure.decline'), onPress: onDone }}
    />
  );
}
