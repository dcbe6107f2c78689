import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { CoverServices } from '@/services/covers/CoverServices';

const JPEG_QUALITY = 0.85;

async function renderImage(
  context: ReturnType<typeof ImageManipulator.manipulate>,
): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** `consumeFile` reads the temporary file that the encoder wrote, and removes it. */
export function createImageDecoder(
  consumeFile: (uri: string) => Promise<Uint8Array<ArrayBuffer>>,
): CoverServices['decodeImage'] {
  return async (uri) => {
    const image = await renderImage(ImageManipulator.manipulate(uri));
    return {
      width: image.width,
      height: image.height,
      async encodeJpeg({ originX, originY, cropSize, outputSize }) {
        const cover = await renderImage(
          ImageManipulator.manipulate(image)
            .crop({ originX, originY, width: cropSize, height: cropSize })
            .resize({ width: outputSize, height: outputSize }),
        );
        try {
          const saved = await cover.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
          return await consumeFile(saved.uri);
        } finally {
          cover.release();
        }
      },
      release: () => image.release(),
    };
  };
}
