import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { outOfReach } from '@/platform/page';
import { useWide } from '@/ui/theme';
import { BottomBar } from './BottomBar';
import { TABS } from './tabs';

function Scene({ children }: { children: ReactNode }) {
  return <View style={[{ flex: 1 }, !useIsFocused() && outOfReach]}>{children}</View>;
}

export function TabLayout() {
  const wide = useWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={() => !wide && <BottomBar />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
