import '@/i18n/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { cache } from '@/data/cache';
import { followDevice } from '@/data/live';
import { followSession, restoreSession } from '@/data/session';
import { restoreLanguage } from '@/i18n/language';
import { KeyboardProvider } from '@/platform/keyboard';
import { setPageColors } from '@/platform/page';
import { useTypeface } from '@/platform/typeface';
import { Overlays } from '@/ui/Overlays';
import { useTheme } from '@/ui/theme';
import { Stages } from './Stages';

void SplashScreen.preventAutoHideAsync();

/** True once the device's storage has been read. */
function useStarted() {
  const [started, setStarted] = useState<boolean | Error>(false);
  useEffect(followSession, []);
  useEffect(followDevice, []);
  useEffect(() => {
    Promise.all([restoreLanguage(), restoreSession()]).then(() => setStarted(true), setStarted);
  }, []);
  if (typeof started !== 'boolean') throw started;
  return started;
}

export function RootLayout() {
  const { dark, colors } = useTheme();
  const hasTypeface = useTypeface();
  const ready = useStarted() && hasTypeface;

  useEffect(() => setPageColors(colors), [colors]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  const navigationColors = { ...DefaultTheme.colors, background: colors.paper };
  return (
    <QueryClientProvider client={cache}>
      <ThemeProvider value={{ ...DefaultTheme, dark, colors: navigationColors }}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <Stages />
          <Overlays root />
        </KeyboardProvider>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
