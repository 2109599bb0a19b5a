import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { signOut } from '@/features/auth/sign-out';
import { Screen } from '@/ui/Screen';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { onboardingSteps, useOnboardingStep, type OnboardingStep } from './onboarding-step';

interface Props {
  step: OnboardingStep;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of an onboarding step: the way back, and how far along it is. */
export function StepScreen({ step, ...content }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [, goTo] = useOnboardingStep();
  const steps = onboardingSteps();
  const position = steps.indexOf(step);
  const before = steps[position - 1];
  const title = t('profile.onboarding.step', { step: position + 1, of: steps.length });
  return (
    <Screen
      {...content}
      narrow
      title={title}
      back={() => (before ? goTo(before) : void signOut())}
      heading={
        <View accessible role="img" aria-label={title} style={styles.progress}>
          {steps.map((name, index) => (
            <View key={name} style={[styles.bar, index <= position && styles.reached]} />
          ))}
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  progress: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.xs },
  bar: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.line },
  reached: { backgroundColor: colors.teal },
}));
