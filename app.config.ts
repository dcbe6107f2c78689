import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { permissions } from './src/i18n/locales/en.json';

const APPLICATION_ID = 'app.sleevepick';
const INK = '#090B12';
const PAPER = '#F3F5FA';

const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');
const LANGUAGE_CODES = readdirSync(LOCALES_DIRECTORY).map((file) => path.parse(file).name);

/** Android words its permission prompts itself. */
function readIosPrompts(language: string): { ios: Record<string, string> } {
  const json = readFileSync(path.join(LOCALES_DIRECTORY, `${language}.json`), 'utf8');
  const { camera, photos } = (JSON.parse(json) as { permissions: typeof permissions }).permissions;
  return { ios: { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos } };
}

const config: ExpoConfig = {
  name: 'Sleevepick',
  slug: 'sleevepick',
  scheme: 'sleevepick',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGE_CODES.map((code) => [code, readIosPrompts(code)])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    // For phones. Expo gives the iPad every orientation, and withTabletRotation covers Android.
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
  },
  android: {
    package: APPLICATION_ID,
    // The template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: INK,
    },
  },
  plugins: [
    'expo-router',
    '@bacons/apple-targets',
    './plugins/withBackgroundLaunch',
    './plugins/withBackupRules',
    './plugins/withLegacyStorageLimit',
    './plugins/withTabletRotation',
    './plugins/withWatchFonts',
    './plugins/withoutScannerMetrics',
    ['expo-localization', { supportedLocales: { ios: LANGUAGE_CODES } }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-camera',
      {
        cameraPermission: permissions.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissions.camera,
        photosPermission: permissions.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: PAPER,
        dark: { backgroundColor: INK },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
