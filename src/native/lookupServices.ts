import { Camera, type PermissionResponse } from 'expo-camera';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';

import { createCoverArtArchiveSource } from '@/services/lookup/coverArtArchiveSource';
import { createDiscogsSourceFactory } from '@/services/lookup/discogsSource';
import type {
  CameraAccess,
  CameraPermission,
  LookupServices,
} from '@/services/lookup/LookupServices';
import { createMusicBrainzSource } from '@/services/lookup/musicBrainzSource';
import type { ClientIdentity } from '@/services/lookup/ProviderClient';

import { NativeBarcodeScanner } from './NativeBarcodeScanner';

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const cameraAccess: CameraAccess = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  openSettings,
};

function getClientIdentity(): ClientIdentity {
  const { name, version, android } = Constants.expoConfig ?? {};
  const contact = process.env.EXPO_PUBLIC_LOOKUP_CONTACT || android?.package;
  if (!name || !version || !contact) {
    throw new Error('the app config needs name, version and android.package for the User-Agent');
  }
  return { product: `${name}/${version}`, contact };
}

export function createNativeLookupServices(): LookupServices {
  const identity = getClientIdentity();
  return {
    primarySource: createMusicBrainzSource(identity),
    createFallbackSource: createDiscogsSourceFactory(identity),
    coverSource: createCoverArtArchiveSource(identity),
    cameraAccess,
    BarcodeScanner: NativeBarcodeScanner,
  };
}
