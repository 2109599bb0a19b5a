import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { Intro } from '@/ui/Intro';
import { AboutFields } from './AboutFields';
import { StepScreen } from './StepScreen';
import { useProfileForm } from './use-profile-form';

export function AboutStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { control, submit, busy } = useProfileForm(onDone);
  return (
    <StepScreen
      step="about"
      footer={<Button label={t('common.continue')} busy={busy} onPress={submit} />}
    >
      <Intro
        title={t('profile.onboarding.about.title')}
        text={t('profile.onboarding.about.text')}
      />
      <AboutFields control={control} />
    </StepScreen>
  );
}
