import EyeOff from 'lucide-react-native/icons/eye-off';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useNow } from '@/data/now';
import { openSettingsAction } from '@/features/settings/open-settings';
import { Banner } from '@/ui/Banner';
import type { ButtonProps } from '@/ui/Button';
import { Icon, type Glyph } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { allowWhileOpen } from './access';
import { chooseVisibility } from './choose-visibility';
import { useDevice } from './device';
import { hindrance, type Hindrance } from './hindrance';
import { LocationSteps } from './LocationSteps';
import { useVisibility } from './use-visibility';

const ICONS: Partial<Record<Hindrance, Glyph>> = {
  invisible: EyeOff,
  homeNotAsked: House,
  privateZone: ShieldCheck,
  onlyWhileOpen: Info,
};

/** Says why crossings are not being recorded, and offers the way to fix it. */
export function RecordingNotice({ except = [] }: { except?: Hindrance[] }) {
  const { t } = useTranslation();
  const [settingUp, setSettingUp] = useState(false);
  const reason = hindrance(useDevice(), useVisibility().mode === 'invisible', useNow());
  const close = () => setSettingUp(false);
  return (
    <>
      {reason && !except.includes(reason) && (
        <Notice reason={reason} onSetUp={() => setSettingUp(true)} />
      )}
      <Sheet open={settingUp} title={t('presence.title')} onClose={close}>
        <LocationSteps wholeScreen={false} onDone={close} />
      </Sheet>
    </>
  );
}

function Notice({ reason, onSetUp }: { reason: Hindrance; onSetUp: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const homeAsked = useDevice(({ recording }) => recording?.homeAsked);
  const inBrowser = Platform.OS === 'web';
  const text = t(`presence.why.${reason === 'denied' && inBrowser ? 'deniedInBrowser' : reason}`);
  const icon = ICONS[reason] ?? MapPinOff;

  if (reason === 'privateZone' || reason === 'onlyWhileOpen') {
    return (
      <Touch href="/settings/location" style={styles.target}>
        <View style={[styles.chip, reason === 'privateZone' && styles.inZone]}>
          <Icon icon={icon} color={reason === 'privateZone' ? 'teal' : 'muted'} size={16} />
          <Text variant="caption" style={styles.words}>
            {text}
          </Text>
        </View>
      </Touch>
    );
  }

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

const useStyles = makeStyles(({ colors }) => ({
  // A slim chip, in a target of full height.
  target: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: size.target,
    marginVertical: -space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
  },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  inZone: { borderColor: colors.tealSoft, backgroundColor: colors.tealSoft },
  words: { flexShrink: 1 },
}));
