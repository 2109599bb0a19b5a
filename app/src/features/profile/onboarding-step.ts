import { useKept } from '@/data/kept';

export const ONBOARDING_STEPS = ['name', 'photo', 'about', 'location', 'visibility'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** The step in progress. The server counts a member as onboarded before the last ones. */
export const useOnboardingStep = () =>
  useKept<OnboardingStep | undefined>('onboarding-step', undefined);
