import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Proximity',
  slug: 'proximity',
  scheme: 'proximity',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  // A lazily loaded route goes blank when it is first opened offline.
  plugins: [['expo-router', { root: 'app/src/app', asyncRoutes: false }]],
} satisfies ExpoConfig;
