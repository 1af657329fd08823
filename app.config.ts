import { existsSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.roomtrue.app';
const BRAND_COLOR = '#d14700';
const IOS_FIREBASE_FILE = './GoogleService-Info.plist';
const ANDROID_FIREBASE_FILE = './google-services.json';

// react-native.config.js applies the same condition to autolinking.
const hasFirebase = existsSync(IOS_FIREBASE_FILE) || existsSync(ANDROID_FIREBASE_FILE);

const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

const config: ExpoConfig = {
  name: 'Roomtrue',
  slug: 'roomtrue',
  scheme: 'roomtrue',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    es: { ios: { NSCameraUsageDescription: 'Roomtrue usa la cámara para fotografiar las habitaciones.' } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    config: { usesNonExemptEncryption: false },
    googleServicesFile: hasFirebase ? IOS_FIREBASE_FILE : undefined,
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would hold queue entries and a session that belong to another phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    googleServicesFile: hasFirebase ? ANDROID_FIREBASE_FILE : undefined,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission: 'Roomtrue uses the camera to photograph rooms.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#ffffff',
        dark: { backgroundColor: '#000000' },
      },
    ],
    ...(hasFirebase ? firebasePlugins : []),
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
