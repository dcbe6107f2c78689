import { createNativeCoverServices } from '@/native/coverServices';
import { createImageDecoder } from '@/native/imageDecoder';
import { pickImage } from '@/native/imagePicker';
import type { CoverServices } from '@/services/covers/CoverServices';

import { createBrowserCoverStorage } from '../browser/coverStorage';
import { IS_BROWSER, scenario } from '../scenario';

async function consumeObjectUrl(url: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
  URL.revokeObjectURL(url);
  return bytes;
}

export function createDevCoverServices(): CoverServices {
  if (!IS_BROWSER) return createNativeCoverServices();
  return {
    coverStorage: createBrowserCoverStorage(),
    pickImage: async (source) =>
      source === 'camera' && scenario.getState().camera === 'denied'
        ? { status: 'denied' }
        : pickImage(source),
    decodeImage: createImageDecoder(consumeObjectUrl),
  };
}
