import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { followHints } from '@/data/live';
import { useMe } from '@/data/me';
import { useFailedSends } from '@/features/chat/use-failed-sends';
import { Notifier } from '@/features/notifications/Notifier';
import { Recorder } from '@/features/presence/Recorder';
import { useLanguageOnServer } from '@/features/settings/use-language-on-server';
import { useWide } from '@/ui/theme';
import { SideRail } from './SideRail';
import { openWantedLink } from './wanted-link';

export function MemberLayout() {
  const { id } = useMe();
  const wide = useWide();
  useEffect(() => followHints(id), [id]);
  useEffect(() => void openWantedLink(), []);
  useLanguageOnServer();
  useFailedSends();

  return (
    <View style={styles.frame}>
      {wide && <SideRail />}
      <View style={styles.screens}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      </View>
      <Recorder />
      <Notifier />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
