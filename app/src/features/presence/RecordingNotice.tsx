import EyeOff from 'lucide-react-native/icons/eye-off';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useNow } from '@/data/now';
import { openSettingsAction } from '@/features/settings/open-settings';
import { Banner } from '@/ui/Banner';
import type { ButtonProps } from '@/ui/Button';
import type { Glyph } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { allowWhileOpen } from './access';
import { chooseVisibility } from './choose-visibility';
import { useDevice } from './device';
import { hindrance, type Hindrance } from './hindrance';
import { LocationChip } from './LocationChip';
import { LocationSteps } from './LocationSteps';
import { useVisibility } from './use-visibility';

const ICONS: Partial<Record<Hindrance, Glyph>> = {
  invisible: EyeOff,
  homeNotAsked: House,
  privateZone: ShieldCheck,
  onlyWhileOpen: Info,
};

interface Props {
  except?: Hindrance[];
  /** A chip in place of a banner, to leave the map in sight. */
  brief?: boolean;
}

/** Says why crossings are not being recorded, and offers the way to fix it. */
export function RecordingNotice({ except = [], brief }: Props) {
  const { t } = useTranslation();
  const [settingUp, setSettingUp] = useState(false);
  const reason = hindrance(useDevice(), useVisibility().mode === 'invisible', useNow());
  const close = () => setSettingUp(false);
  return (
    <>
      {reason && !except.includes(reason) && (
        <Notice reason={reason} brief={brief} onSetUp={() => setSettingUp(true)} />
      )}
      <Sheet open={settingUp} title={t('presence.title')} onClose={close}>
        <LocationSteps wholeScreen={false} onDone={close} />
      </Sheet>
    </>
  );
}

interface NoticeProps extends Pick<Props, 'brief'> {
  reason: Hindrance;
  onSetUp: () => void;
}

function Notice({ reason, brief, onSetUp }: NoticeProps) {
  const { t } = useTranslation();
  const homeAsked = useDevice(({ recording }) => recording?.homeAsked);
  const inBrowser = Platform.OS === 'web';
  const text = t(`presence.why.${reason === 'denied' && inBrowser ? 'deniedInBrowser' : reason}`);
  const icon = ICONS[reason] ?? MapPinOff;

  if (reason === 'privateZone') return <LocationChip inZone icon={icon} text={text} />;
  if (reason === 'onlyWhileOpen') return <LocationChip icon={icon} text={text} />;
  if (brief) return <LocationChip icon={icon} text={t('presence.notRecording')} />;

  const settings = openSettingsAction();
  const actions: Partial<Record<Hindrance, ButtonProps>> = {
    unasked: { label: t('presence.allow'), onPress: homeAsked ? allowWhileOpen : onSetUp },
    denied: inBrowser ? { label: t('common.retry'), onPress: allowWhileOpen } : settings,
    off: { label: t('common.retry'), onPress: allowWhileOpen },
    approximate: settings,
    homeNotAsked: { label: t('presence.setUp'), onPress: onSetUp },
    invisible: { label: t('presence.goDiscreet'), onPress: () => chooseVisibility('discreet') },
  };
  return <Banner tone="marigold" icon={icon} text={text} action={actions[reason]} />;
}
