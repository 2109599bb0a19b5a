import { hash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const {
  APP_NAME = 'Proximity',
  APP_ID = 'org.example.proximity',
  EAS_PROJECT_ID,
  EXPO_PUBLIC_SERVER_URL = '',
  GOOGLE_MAPS_API_KEY,
  GOOGLE_SERVICES_JSON,
} = process.env as Record<string, string | undefined>;

const TEAL = '#0B7268';
const asset = (name: string) => `./app/assets/${name}.png`;

const english = {
  whileUsing:
    'Proximity uses your location to show what is nearby and to notice who you cross paths with. Nobody sees your exact position.',
  always:
    'Proximity uses your location while it is closed to notice who you cross paths with. Nothing is sent from your private zones.',
  camera: 'Proximity uses the camera when you take a photo for your profile.',
  photos: 'Proximity reads only the photos that you choose for your profile.',
};

const french: typeof english = {
  whileUsing:
    'Proximity utilise votre position pour montrer ce qui se passe autour de vous et repérer les personnes que vous croisez. Personne ne voit votre position exacte.',
  always:
    'Même fermée, l’application utilise votre position pour repérer les personnes que vous croisez. Rien n’est envoyé depuis vos zones privées.',
  camera: 'Proximity utilise l’appareil photo quand vous prenez une photo pour votre profil.',
  photos: 'Proximity ne lit que les photos que vous choisissez pour votre profil.',
};

const usageDescriptions = (texts: typeof english) => ({
  NSLocationWhenInUseUsageDescription: texts.whileUsing,
  NSLocationAlwaysAndWhenInUseUsageDescription: texts.always,
  NSCameraUsageDescription: texts.camera,
  NSPhotoLibraryUsageDescription: texts.photos,
});

/** Links to the town's own site open the app. Both systems do that only over HTTPS. */
const linkHosts = EXPO_PUBLIC_SERVER_URL.startsWith('https:')
  ? [new URL(EXPO_PUBLIC_SERVER_URL).hostname]
  : [];

/** Changes with the contract, and so with the shape of any answer that a phone has stored. */
const buildId = hash(
  'sha1',
  globSync('core/**/*.ts', { cwd: __dirname })
    .sort()
    .map((file) => readFileSync(`${__dirname}/${file}`, 'utf8'))
    .join(),
);

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'proximity',
  scheme: 'proximity',
  icon: asset('icon'),
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: usageDescriptions(english) }, fr: { ios: usageDescriptions(french) } },
  extra: {
    buildId,
    eas: { projectId: EAS_PROJECT_ID },
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
  },
  web: { output: 'single' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: usageDescriptions(english),
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // A backup would carry private zones off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon'),
      monochromeImage: asset('adaptive-icon'),
      backgroundColor: TEAL,
    },
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/m/', '/moments/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    // A lazily loaded route goes blank when it is first opened offline.
    ['expo-router', { root: 'app/src/app', asyncRoutes: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-notifications', { icon: asset('notification-icon'), color: TEAL }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: asset('notification-icon'),
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: asset('splash'),
        imageWidth: 120,
        backgroundColor: '#FBF7F1',
        dark: { image: asset('splash'), backgroundColor: '#14171E' },
      },
    ],
  ],
};

// expo-task-manager adds the `fetch` mode, and Apple rejects a mode that an app does not use.
export default withInfoPlist(config, (plist) => {
  plist.modResults.UIBackgroundModes = ['location'];
  return plist;
});
