import { getCoverCrop } from '@/domain/coverCrop';

import type { CoverLibrary } from './CoverLibrary';
import type { CoverServices } from './CoverServices';

interface ImportContext {
  services: Pick<CoverServices, 'decodeImage'>;
  covers: CoverLibrary;
}

/**
 * Stores the image at `uri` as a square cover and resolves to its hash. The image is always encoded
 * again, even when it already fits, because that is what removes its location data.
 */
export async function importCover(
  { services, covers }: ImportContext,
  uri: string,
): Promise<string> {
  const image = await services.decodeImage(uri);
  try {
    return await covers.writeCover(await image.encodeJpeg(getCoverCrop(image.width, image.height)));
  } finally {
    image.release();
  }
}
