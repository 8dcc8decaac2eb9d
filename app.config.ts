import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'chat.veranda.app';

function getHostedServiceUrl(): string {
  const url = process.env.HOSTED_SERVICE_URL ?? '';
  if (process.env.APP_VARIANT !== 'development' && !url.startsWith('https://')) {
    throw new Error(`HOSTED_SERVICE_URL must be an https:// URL in a release build, got "${url}"`);
  }
  return url.replace(/\/+$/, '');
}

export default function getConfig(): ExpoConfig {
  return {
    name: 'Veranda',
    slug: 'veranda',
    scheme: 'veranda',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      appleTeamId: process.env.APPLE_TEAM_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      // Cached messages must not be copied to a cloud backup.
      allowBackup: false,
      // react-native-webrtc's plugin adds this, but the app never draws over other apps.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon-foreground.png',
        monochromeImage: './assets/images/adaptive-icon-foreground.png',
        backgroundImage: './assets/images/adaptive-icon-background.png',
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/logo.png',
          imageWidth: 120,
          backgroundColor: '#ffffff',
          dark: { backgroundColor: '#0d1117' },
        },
      ],
      [
        'expo-build-properties',
        { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
      ],
      [
        '@config-plugins/react-native-webrtc',
        {
          cameraPermission:
            'Veranda uses your camera for video calls, and for photos and videos that you send.',
          microphonePermission:
            'Veranda uses your microphone for calls, and for voice messages and videos that you send.',
        },
      ],
      [
        'expo-asset',
        {
          assets: [
            './assets/images/notification_icon.png',
            './assets/sounds/incallmanager_ringtone.mp3',
            './assets/sounds/incallmanager_ringback.mp3',
          ],
        },
      ],
      [
        './plugins/withForegroundService',
        { types: ['mediaPlayback', 'microphone', 'camera', 'remoteMessaging'] },
      ],
      './plugins/withCalls',
      './plugins/withUserCertificates',
      'expo-background-task',
      ['expo-audio', { enableBackgroundPlayback: false }],
      ['expo-image-picker', { photosPermission: 'Veranda sends only the photos that you pick.' }],
      '@bacons/apple-targets',
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { hostedServiceUrl: getHostedServiceUrl() },
  };
}
