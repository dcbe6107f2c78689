import type { ExpoConfig } from 'expo/config';

import { permissions } from './src/i18n/en/core.json';

const APPLICATION_ID = 'app.sleevepick';
const INK = '#090B12';
const PAPER = '#F3F5FA';

const config: ExpoConfig = {
  name: 'Sleevepick',
  slug: 'sleevepick',
  scheme: 'sleevepick',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: INK,
    },
  },
  plugins: [
    'expo-router',
    './plugins/withoutScannerMetrics',
    ['expo-secure-store', { faceIDPermission: false }],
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
