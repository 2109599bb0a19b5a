import { useKept } from '@/data/kept';
import { services } from '@/data/services';

const STEPS = ['name', 'photo', 'about', 'location', 'visibility'] as const;
export type OnboardingStep = (typeof STEPS)[number];

/** The demo gives each tab a position, so it has no permission to ask for. */
export const onboardingSteps = () => STEPS.filter((step) => step !== 'location' || !services.demo);

/** The step in progress. The server counts a member as onboarded before the last ones. */
export const useOnboardingStep = () =>
  useKept<OnboardingStep | undefined>('onboarding-step', undefined);
