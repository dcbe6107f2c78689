import { MAX_COVER_LENGTH } from './contract';
import { createThumbnailLoader, THUMBNAIL_TIMEOUT_MS } from './ThumbnailLoader';

function buildImage(bytes = Uint8Array.of(1, 2, 3)) {
  return { width: 500, height: 500, encodeJpeg: async () => bytes, release: jest.fn() };
}

function decodeSlowly() {
  return new Promise<ReturnType<typeof buildImage>>((resolve) => {
    setTimeout(() => resolve(buildImage()), 5 * THUMBNAIL_TIMEOUT_MS);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('decodes an image once and releases it', async () => {
  const image = buildImage();
  const loader = createThumbnailLoader(async () => image, jest.fn());

  await loader.loadThumbnail('a');
  await loader.loadThumbnail('a');

  expect(loader.getThumbnail('a')).toBe('AQID');
  expect(image.release).toHaveBeenCalledTimes(1);
});

it('stops waiting for a slow image and reports it when it loads', async () => {
  const onLoad = jest.fn();
  const loader = createThumbnailLoader(decodeSlowly, onLoad);

  const loading = loader.loadThumbnail('a');
  await jest.advanceTimersByTimeAsync(THUMBNAIL_TIMEOUT_MS);
  await loading;
  expect(loader.getThumbnail('a')).toBeNull();

  await jest.runAllTimersAsync();
  expect(loader.getThumbnail('a')).toBe('AQID');
  expect(onLoad).toHaveBeenCalledTimes(1);
});

it('does not give a late thumbnail to the next record', async () => {
  const decodeImage = async (uri) => (uri === 'a' ? decodeSlowly() : buildImage(Uint8Array.of(0)));
  const loader = createThumbnailLoader(decodeImage, jest.fn());

  void loader.loadThumbnail('a');
  await loader.loadThumbnail('b');
  await jest.runAllTimersAsync();

  expect([loader.getThumbnail('a'), loader.getThumbnail('b')]).toEqual([null, 'AA==']);
});

it('retries an image that failed', async () => {
  const decodeImage = jest.fn(async () => buildImage()).mockRejectedValueOnce(new Error('offline'));
  const loader = createThumbnailLoader(decodeImage, jest.fn());

  await loader.loadThumbnail('a');
  expect(loader.getThumbnail('a')).toBeNull();

  await loader.loadThumbnail('a');
  expect(loader.getThumbnail('a')).toBe('AQID');
});

it('leaves out a thumbnail that is too large for a message', async () => {
  const image = buildImage(new Uint8Array(MAX_COVER_LENGTH));
  const loader = createThumbnailLoader(async () => image, jest.fn());

  await loader.loadThumbnail('a');

  expect(loader.getThumbnail('a')).toBeNull();
});
