import type { CoverServices } from '@/services/covers/CoverServices';

import { createFakeCoverStorage } from '../fakes/coverStorage';

/** Every URI decodes as a 4,000 × 3,000 photo, whose encoded bytes are JSON of the URI and crop. */
export function createTestCoverServices(): CoverServices {
  return {
    coverStorage: createFakeCoverStorage(),
    pickImage: async (source) => ({ status: 'picked', uri: `file:///${source}.jpg` }),
    decodeImage: async (uri) => ({
      width: 4000,
      height: 3000,
      encodeJpeg: async (crop) => Uint8Array.from(Buffer.from(JSON.stringify({ uri, ...crop }))),
      release() {},
    }),
  };
}
