import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.studentcareer';

const config: ExpoConfig = {
  name: 'Student Career',
  slug: 'student-career',
  scheme: 'studentcareer',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, usesAppleSignIn: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#1B64DA' },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    'expo-notifications',
    'expo-secure-store',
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

export default config;
