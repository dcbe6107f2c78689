import { createHash } from 'node:crypto';

import { getCurrentRecord } from '@/domain/collection';
import { MAX_COVER_LENGTH } from '@/services/watch/contract';
import { THUMBNAIL_SIZE } from '@/services/watch/ThumbnailLoader';
import { buildDraw, buildRecord, buildRecords } from '@test/builders';
import { DAY_MS, TEST_NOW } from '@test/fakes/clock';
import { createFakeWatchChannel } from '@test/fakes/watchChannel';
import { createRequestId, startWithWatch } from '@test/watch/startWithWatch';

const COVER_URL = 'https://covers.example/front.jpg';

/** The fake encoder writes the URI and the crop in place of pixels. */
function readFakeThumbnail(state) {
  return JSON.parse(Buffer.from(state.record.cover, 'base64').toString());
}

it('answers the request that launched the app', async () => {
  const channel = createFakeWatchChannel();
  const reply = channel.sendRequest({ type: 'next', requestId: createRequestId() });

  await startWithWatch({ records: buildRecords(2) }, channel);

  expect((await reply).haptic).toBe('success');
});

it('publishes a pick that is drawn on the phone', async () => {
  const { stores, getSnapshot, getPublishedState } = await startWithWatch({
    records: buildRecords(3),
  });

  await stores.draw.getState().draw();

  expect((await getPublishedState()).record.id).toBe(getCurrentRecord(getSnapshot()).id);
});

it('publishes the end of an exclusion', async () => {
  const excludedUntil = new Date(TEST_NOW.getTime() + DAY_MS).toISOString();
  const { stores, services, getPublishedState } = await startWithWatch({
    records: [buildRecord({ excludedUntil })],
  });
  await getPublishedState();

  services.clock.advance(2 * DAY_MS);
  stores.time.getState().refreshTime();

  expect((await getPublishedState()).title).toBe('Ready to draw');
});

it('publishes nothing for a change that the watch does not show', async () => {
  const { stores, channel, getPublishedState } = await startWithWatch();

  stores.drawSettings.setState({ mode: 'weighted' });
  await getPublishedState();

  expect(channel.publishedStates).toHaveLength(1);
});

it('publishes only once the watch app is installed', async () => {
  const channel = createFakeWatchChannel({ isInstalled: false });
  const { getPublishedState } = await startWithWatch({}, channel);
  expect(await getPublishedState()).toBeUndefined();

  channel.installWatchApp();

  expect(await getPublishedState()).toBeDefined();
});

it('publishes the same state again to a reinstalled watch app', async () => {
  const { channel, getPublishedState } = await startWithWatch();
  await getPublishedState();

  channel.installWatchApp();
  await getPublishedState();

  expect(channel.publishedStates).toHaveLength(2);
});

it('increases the revision when the clock is set backwards', async () => {
  const { send, services } = await startWithWatch();
  const first = await send({ type: 'refresh' });

  services.clock.advance(-DAY_MS);
  const second = await send({ type: 'refresh' });

  expect(second.state.revision).toBeGreaterThan(first.state.revision);
});

it('neither answers nor publishes after the application stops', async () => {
  const { application, stores, send, getPublishedState } = await startWithWatch();
  await getPublishedState();

  application.stop();
  stores.settings.setState({ isHapticsEnabled: false });

  expect((await getPublishedState()).isHapticsEnabled).toBe(true);
  await expect(send({ type: 'refresh' })).rejects.toThrow('the app has stopped');
});

describe('covers', () => {
  it('replies with a thumbnail of the cached cover', async () => {
    const { send } = await startWithWatch({ records: [buildRecord({ coverUrl: COVER_URL })] });

    const { state } = await send({ type: 'next' });

    expect(readFakeThumbnail(state)).toMatchObject({
      uri: `file:///cache/${COVER_URL}`,
      outputSize: THUMBNAIL_SIZE,
    });
  });

  it('publishes the custom cover when its file arrives', async () => {
    const bytes = Uint8Array.of(1, 2, 3);
    const customCoverHash = createHash('sha256').update(bytes).digest('hex');
    const record = buildRecord({ coverUrl: COVER_URL, customCoverHash });
    const { stores, getPublishedState } = await startWithWatch({
      records: [record],
      draws: [buildDraw(record)],
    });
    await getPublishedState();

    await stores.covers.writeCover(bytes);

    const { uri } = readFakeThumbnail(await getPublishedState());
    expect(uri).toBe(stores.covers.getUri(customCoverHash));
  });

  it('replies with the pick when its cover cannot be read', async () => {
    const { send } = await startWithWatch({
      records: [buildRecord({ coverUrl: COVER_URL })],
      services: { decodeImage: () => Promise.reject(new Error('not an image')) },
    });

    expect(await send({ type: 'next' })).toMatchObject({
      haptic: 'success',
      state: { record: { cover: null } },
    });
  });

  it('fits the largest thumbnail and the longest names into one message', async () => {
    const name = '🎵'.repeat(200);
    const bytes = new Uint8Array((MAX_COVER_LENGTH / 4) * 3);
    const image = { width: 500, height: 500, encodeJpeg: async () => bytes, release() {} };
    const { send } = await startWithWatch({
      records: [buildRecord({ title: name, artist: name, coverUrl: COVER_URL })],
      services: { decodeImage: async () => image },
    });

    const { state } = await send({ type: 'next' });

    expect(state.record.cover).toHaveLength(MAX_COVER_LENGTH);
  });
});
