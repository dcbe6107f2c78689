import { act, screen } from '@testing-library/react-native';

import type { Services } from '@/services/Services';
import type { DroppedItem } from '@/services/tablet/TabletServices';
import { buildRecord } from '@test/builders';
import { advanceTime, press, renderApp, TABLET_WINDOW } from '@test/renderApp';

const PHOTO = { mimeType: 'image/jpeg', uri: 'file:///photo.jpg' };
const DOCUMENT = { mimeType: 'application/pdf', uri: 'file:///receipt.pdf' };
const PREVIOUS_HASH = 'a'.repeat(64);

const record = buildRecord({ customCoverHash: PREVIOUS_HASH });

async function dropOnCover(items: DroppedItem[], services: Partial<Services> = {}) {
  const app = await renderApp({
    url: `/record/${record.id}`,
    window: TABLET_WINDOW,
    records: [record],
    services,
  });
  await act(() => app.services.FileDropView.mock.lastCall![0].onDrop(items));
  await advanceTime();
  return {
    ...app,
    getCoverHash: () => app.getSnapshot().recordsById.get(record.id)?.customCoverHash,
  };
}

it('makes the first dropped image the cover', async () => {
  const { stores, getCoverHash } = await dropOnCover([DOCUMENT, PHOTO]);

  expect([...stores.covers.store.getState().hashes]).toEqual([getCoverHash()]);
});

it('restores the previous cover with Undo', async () => {
  const { getCoverHash } = await dropOnCover([PHOTO]);

  await press('Undo');

  expect(getCoverHash()).toBe(PREVIOUS_HASH);
});

it.each([DOCUMENT, { mimeType: 'text', uri: null }])('refuses $mimeType', async (item) => {
  const { getCoverHash } = await dropOnCover([item]);

  expect(screen.getByText(/^That isn’t a picture/)).toBeOnTheScreen();
  expect(getCoverHash()).toBe(PREVIOUS_HASH);
});

it('keeps the cover when the image cannot be decoded', async () => {
  const { getCoverHash } = await dropOnCover([PHOTO], {
    decodeImage: () => Promise.reject(new Error('truncated image')),
  });

  expect(screen.getByText(/^That picture couldn’t be used/)).toBeOnTheScreen();
  expect(getCoverHash()).toBe(PREVIOUS_HASH);
});
