import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'org.example.carecompanion';
const isRelease = (process.env.EAS_BUILD_PROFILE ?? 'development') !== 'development';

if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error("A release needs the server's https:// address in EXPO_PUBLIC_API_URL.");
}

function permissionTexts({ camera, calendar }: { camera: string; calendar: string }) {
  return {
    NSCameraUsageDescription: camera,
    NSCalendarsUsageDescription: calendar,
    NSCalendarsFullAccessUsageDescription: calendar,
  };
}

const english = permissionTexts({
  camera: 'The camera is used to photograph a health card. The photo stays on this phone.',
  calendar: 'Your calendar is used to add the appointments you choose and keep them up to date.',
});

const spanish = permissionTexts({
  camera:
    'La cámara se usa para fotografiar la tarjeta sanitaria. La foto no sale de este teléfono.',
  calendar: 'Tu calendario se usa para añadir las citas que elijas y mantenerlas al día.',
});

const BRAND = '#0B5750';

const config: ExpoConfig = {
  name: 'Care Companion',
  slug: 'care-companion',
  scheme: 'carecompanion',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: english }, es: { ios: spanish } },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { ...english },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
    allowBackup: false,
    permissions: ['android.permission.CAMERA', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { root: './src/app', sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FAF7F0',
        dark: { backgroundColor: '#0F1615' },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND,
        enableBackgroundRemoteNotifications: true,
      },
    ],
    'expo-background-task',
    ['expo-calendar', { remindersPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    './plugins/no-backups.ts',
  ],
};

export default config;
