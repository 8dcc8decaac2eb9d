import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'chat.veranda.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';

// Libraries declare these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY', // notifee
  'ACCESS_WIFI_STATE', // netinfo
  'SCHEDULE_EXACT_ALARM', // notifee
  'SYSTEM_ALERT_WINDOW', // react-native-webrtc
  'USE_BIOMETRIC', // expo-secure-store
  'USE_FINGERPRINT', // expo-secure-store
];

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
      buildNumber: BUILD_NUMBER,
      appleTeamId: process.env.APPLE_TEAM_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSLocalNetworkUsageDescription:
          'Veranda uses your local network to reach a server that is hosted on it.',
      },
    },
    android: {
      package: APP_ID,
      versionCode: Number(BUILD_NUMBER),
      // Cached messages must not be copied to a cloud backup.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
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
        {
          android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
          // An app that Xcode 27 builds without the scene life cycle does not launch.
          ios: { enableSceneSupport: true },
        },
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
            // react-native-webrtc's screen sharing notification looks its icon up by this name.
            './assets/images/ic_notification.png',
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
      // The text is English, so the layout must not be mirrored on a right-to-left phone.
      ['expo-localization', { supportsRTL: false }],
      ['expo-audio', { enableBackgroundPlayback: false }],
      ['expo-image-picker', { photosPermission: 'Veranda sends only the photos that you pick.' }],
      '@bacons/apple-targets',
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { hostedServiceUrl: getHostedServiceUrl() },
  };
}
