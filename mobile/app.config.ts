import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import { version } from '../package.json';

// Whoever publishes the app gives their own identifier, and a build number that rises with each upload.
const APP_ID = process.env.APP_ID ?? 'app.studentcareer';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';

/** Libraries ask for these by default. The system's pickers and its calendar dialog need none. */
const UNUSED_PERMISSIONS = [
  'READ_CALENDAR',
  'WRITE_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: 'Student Career',
  slug: 'student-career',
  scheme: 'studentcareer',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, buildNumber: BUILD_NUMBER, supportsTablet: true, usesAppleSignIn: true },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // Cached chats and drafts stay on the phone, and out of its cloud backup.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#1B64DA' },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    // Built with Xcode 27, an app without the scene life cycle crashes at launch. Expo 58 makes it the default.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-calendar',
      { calendarPermission: 'Add deadlines and interviews to your calendar.', remindersPermission: false },
    ],
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-video',
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos and videos for your profile, posts and messages.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#18171D' },
      },
    ],
  ],
  // The server hosts the web build under /app. Phone bundles have no such prefix.
  experiments: (process.argv as string[]).includes('web') ? { baseUrl: '/app' } : {},
  extra: { apiUrl: process.env.API_URL },
};

// The app is in English, and Android would mirror its layout on a phone that is set to Arabic or Hebrew.
export default withAndroidManifest(config, (manifest) => {
  AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$['android:supportsRtl'] = 'false';
  return manifest;
});
