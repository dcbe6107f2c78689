import { createFakeCoverStorage } from '@test/fakes/coverStorage';

import { loadCoverLibrary } from './CoverLibrary';
import { importCover } from './importCover';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);

async function createContext(width = 1000, height = 1000) {
  const image = { width, height, encodeJpeg: jest.fn(async () => JPEG_BYTES), release: jest.fn() };
  const covers = await loadCoverLibrary(createFakeCoverStorage());
  return { image, covers, services: { decodeImage: async () => image } };
}

it.each([
  [4032, 3024, { originX: 504, originY: 0, cropSize: 3024, outputSize: 1200 }],
  [600, 901, { originX: 0, originY: 150, cropSize: 600, outputSize: 600 }],
  [1200, 1200, { originX: 0, originY: 0, cropSize: 1200, outputSize: 1200 }],
])('encodes the centre square of a %i × %i image', async (width, height, expectedCrop) => {
  const context = await createContext(width, height);

  await importCover(context, 'file:///photo.heic');

  expect(context.image.encodeJpeg).toHaveBeenCalledWith(expectedCrop);
});

it('stores the encoded bytes under the returned hash', async () => {
  const context = await createContext();

  const hash = await importCover(context, 'file:///photo.heic');

  expect(await context.covers.readCover(hash)).toEqual(JPEG_BYTES);
});

it('releases the image when encoding fails', async () => {
  const context = await createContext();
  context.image.encodeJpeg.mockRejectedValue(new Error('out of memory'));

  await expect(importCover(context, 'file:///photo.heic')).rejects.toThrow('out of memory');

  expect(context.image.release).toHaveBeenCalledTimes(1);
});
