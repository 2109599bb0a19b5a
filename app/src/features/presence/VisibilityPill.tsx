import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { OPEN_FOR_MS, VISIBILITY_MODES } from '#core/presence/visibility.ts';
import { HOUR } from '#core/time.ts';
import { clockTime, duration } from '@/i18n/times';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/fields/Segmented';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { chooseVisibility, VISIBILITY_ICONS } from './choose-visibility';
import { useVisibility } from './use-visibility';

/** A narrower window fits the three names on one line only without their icons. */
const ICONS_FROM_WIDTH = 360;

export function VisibilityPill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const roomy = useWindowDimensions().width >= ICONS_FROM_WIDTH;
  const { mode, openUntil } = useVisibility();
  const [timing, setTiming] = useState(false);
  const sentence =
    mode === 'open' && openUntil !== null
      ? t('presence.openUntil', { time: clockTime(openUntil) })
      : t(`presence.whoSees.${mode}`);
  return (
    <View style={styles.pill}>
      <Segmented
        label={t('presence.visibility')}
        hideLabel
        value={mode}
        onChange={(next) => (next === mode ? setTiming(mode === 'open') : chooseVisibility(next))}
        options={VISIBILITY_MODES.map((value) => ({
          value,
          label: t(`presence.modes.${value}`),
          icon: roomy ? VISIBILITY_ICONS[value] : undefined,
        }))}
      />
      <Stack row gap="none">
        <Text variant="small" color="muted" center aria-live="polite" style={styles.sentence}>
          {sentence}
        </Text>
        {mode === 'open' && (
          <IconButton
            icon={Timer}
            kind="quiet"
            label={t('presence.length.title')}
            onPress={() => setTiming(true)}
          />
        )}
      </Stack>
      {timing && <LengthSheet onClose={() => setTiming(false)} />}
    </View>
  );
}

function LengthSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  // Apple asks for a deliberate check-in each time someone appears on a map.
  const lasting = process.env.EXPO_PUBLIC_LASTING_OPEN === 'off' ? [] : [null];
  return (
    <Sheet title={t('presence.length.title')} onClose={onClose}>
      <Stack gap="sm">
        {[HOUR, OPEN_FOR_MS, 8 * HOUR, ...lasting].map((ms) => (
          <Button
            key={ms}
            kind="secondary"
            label={
              ms
                ? t('presence.length.for', { duration: duration(ms) })
                : t('presence.length.lasting')
            }
            onPress={() => chooseVisibility('open', ms).then(onClose)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    padding: space.xs,
    borderRadius: radius.sheet + space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  sentence: { flex: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },
}));
