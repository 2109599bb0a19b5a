import { LocationSteps } from '@/features/presence/LocationSteps';
import { AboutStep } from './AboutStep';
import { NameStep } from './NameStep';
import { onboardingSteps, useOnboardingStep } from './onboarding-step';
import { PhotoStep } from './PhotoStep';
import { StepScreen } from './StepScreen';
import { VisibilityStep } from './VisibilityStep';

function LocationStep({ onDone }: { onDone: () => void }) {
  return (
    <StepScreen step="location">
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
