import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VISIBILITY_MODES } from '#core/presence/visibility.ts';
import { useMe } from '@/data/me';
import { chooseVisibility, VISIBILITY_ICONS } from '@/features/presence/choose-visibility';
import { Button } from '@/ui/Button';
import { Tick } from '@/ui/fields/Switch';
import { IconTile } from '@/ui/Icon';
import { Intro } from '@/ui/Intro';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { StepScreen } from './StepScreen';

export function VisibilityStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { visibility } = useMe();
  const [chosen, setChosen] = useState(visibility);
  const title = t('profile.onboarding.visibility.title');

  async function finish() {
    if (chosen !== visibility) await chooseVisibility(chosen);
    onDone();
  }

  return (
    <StepScreen
      step="visibility"
      footer={<Button label={t('profile.onboarding.visibility.finish')} onPress={finish} />}
    >
      <Intro title={title} text={t('profile.onboarding.visibility.text')} />
      <Stack role="radiogroup" aria-label={title}>
        {VISIBILITY_MODES.map((mode) => (
          <Touch
            key={mode}
            role="radio"
            aria-checked={mode === chosen}
            onPress={() => setChosen(mode)}
            style={[styles.option, mode === chosen && styles.chosen]}
          >
            <IconTile icon={VISIBILITY_ICONS[mode]} tone={mode === chosen ? 'teal' : 'neutral'} />
            <Stack grow gap="none">
              <Text variant="strong">{t(`presence.modes.${mode}`)}</Text>
              <Text variant="small" color="muted">
                {t(`presence.whoSees.${mode}`)}
              </Text>
            </Stack>
            <Tick round checked={mode === chosen} />
          </Touch>
        ))}
      </Stack>
    </StepScreen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.teal },
}));
