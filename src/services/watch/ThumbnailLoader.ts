import { fromByteArray } from 'base64-js';

import { getCoverCrop } from '@/domain/coverCrop';
import type { DecodedImage } from '@/services/covers/CoverServices';

import { MAX_COVER_LENGTH } from './contract';

/** In pixels. The watch only shows the cover blurred. */
export const THUMBNAIL_SIZE = 96;
/** How long a state waits for its thumbnail before it goes out with the placeholder colours. */
export const THUMBNAIL_TIMEOUT_MS = 1000;

/** Holds the thumbnail of the most recently requested image. */
export interface ThumbnailLoader {
  /** Returns the base64 JPEG of `uri`, or null unless it has loaded. */
  getThumbnail(uri: string | null): string | null;
  /** Resolves when `uri` has loaded or failed, or after the timeout. A failed load is retried. */
  loadThumbnail(uri: string | null): Promise<void>;
}

function encodeThumbnail(image: DecodedImage): Promise<string> {
  const crop = { ...getCoverCrop(image.width, image.height), outputSize: THUMBNAIL_SIZE };
  return image
    .encodeJpeg(crop)
    .then(fromByteArray)
    .finally(() => image.release());
}

/** `onLoad` is called for each loaded thumbnail, also after its timeout. */
export function createThumbnailLoader(
  decodeImage: (uri: string) => Promise<DecodedImage>,
  onLoad: () => void,
): ThumbnailLoader {
  let current: { uri: string; thumbnail: string | null; settled: Promise<void> } | null = null;

  async function readThumbnail(uri: string): Promise<void> {
    const thumbnail = await decodeImage(uri)
      .then(encodeThumbnail)
      .catch(() => null);
    if (current?.uri !== uri) return;
    if (thumbnail === null) {
      current = null;
    } else if (thumbnail.length <= MAX_COVER_LENGTH) {
      current.thumbnail = thumbnail;
      onLoad();
    }
  }

  function startLoad(uri: string): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, THUMBNAIL_TIMEOUT_MS);
      void readThumbnail(uri).finally(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  return {
    getThumbnail: (uri) => (current?.uri === uri ? current.thumbnail : null),
    async loadThumbnail(uri) {
      if (uri === null) return;
      if (current?.uri !== uri) current = { uri, thumbnail: null, settled: startLoad(uri) };
      await current.settled;
    },
  };
}
