import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRead } from '@/data/read';
import { useSession } from '@/data/session';
import { Showcase } from '@/features/auth/Showcase';
import { useOnboardingStep } from '@/features/profile/onboarding-step';
import { Screen } from '@/ui/Screen';
import { useWide } from '@/ui/theme';
import { Unloaded } from '@/ui/Unloaded';
import { fetchLaterScreens } from './later';
import { useRememberLink } from './wanted-link';

/** Opens the screens that fit who is here: a visitor, a newcomer or a member. */
export function Stages() {
  const { t } = useTranslation();
  const { session } = useSession();
  const me = useRead('GET /me', session ? undefined : null);
  const [step] = useOnboardingStep();
  const wide = useWide();
  const isMember = !!session && !!me.data?.onboarded && !step;
  const waiting = !!session && !me.data;
  useRememberLink(!isMember && !waiting);
  useEffect(() => void (session && fetchLaterScreens()), [session]);

  if (waiting) {
    return (
      <Screen title={t('common.appName')}>
        <Unloaded error={me.error} retry={me.refetch} />
      </Screen>
    );
  }
  return (
    <View style={styles.frame}>
      <View style={styles.screens}>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={isMember}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={!!session && !isMember}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={!session}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
      </View>
      {wide && !isMember && <Showcase />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
