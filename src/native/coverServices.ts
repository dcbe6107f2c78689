import { File } from 'expo-file-system';

import type { CoverServices } from '@/services/covers/CoverServices';

import { createNativeCoverStorage } from './coverStorage';
import { createImageDecoder } from './imageDecoder';
import { pickImage } from './imagePicker';

async function consumeFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

export function createNativeCoverServices(): CoverServices {
  return {
    coverStorage: createNativeCoverStorage(),
    pickImage,
    decodeImage: createImageDecoder(consumeFile),
  };
}
