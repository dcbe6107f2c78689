import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { ImageSource, PickedImage } from '@/services/covers/CoverServices';

const OPTIONS: ImagePickerOptions = { mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] };

export async function pickImage(source: ImageSource): Promise<PickedImage> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker(OPTIONS)).assets?.[0];
  return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
}
