import { Tabs } from 'expo-router/js-tabs';
import { useWide } from '@/ui/theme';
import { BottomBar } from './BottomBar';
import { TABS } from './tabs';

export function TabLayout() {
  const wide = useWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={() => !wide && <BottomBar />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
