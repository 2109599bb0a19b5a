import { useTranslation } from 'react-i18next';
import { LocationSteps } from '@/features/presence/LocationSteps';
import { Text } from '@/ui/Text';
import { AboutStep } from './AboutStep';
import { NameStep } from './NameStep';
import { onboardingSteps, useOnboardingStep } from './onboarding-step';
import { PhotoStep } from './PhotoStep';
import { StepScreen } from './StepScreen';
import { VisibilityStep } from './VisibilityStep';

function LocationStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <StepScreen step="location">
      <Text level={1} spokenOnly>
        {t('presence.title')}
      </Text>
      <LocationSteps onDone={onDone} />
    </StepScreen>
  );
}

const SCREENS = {
  name: NameStep,
  photo: PhotoStep,
  about: AboutStep,
  location: LocationStep,
  visibility: VisibilityStep,
};

export function OnboardingScreen() {
  const [step = 'name', goTo] = useOnboardingStep();
  const steps = onboardingSteps();
  const Step = SCREENS[step];
  return <Step onDone={() => goTo(steps[steps.indexOf(step) + 1])} />;
}
