import type { Page } from '@playwright/test';

import { buildRecord } from '../../test/builders';
import { expect, openApp, storeRows, test, waitForApp } from '../preview';

const METADATA_MARKER = 'GPSLatitude=51.5';

/** A 2,000 × 1,500 JPEG with `METADATA_MARKER` in an APP1 segment, where cameras put a location. */
async function createPhoto(page: Page) {
  const jpeg = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(2000, 1500);
    canvas.getContext('2d')!.fillRect(0, 0, 2000, 1500);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return [...new Uint8Array(await blob.arrayBuffer())];
  });
  const segment = [0xff, 0xe1, 0, METADATA_MARKER.length + 2, ...Buffer.from(METADATA_MARKER)];
  const buffer = Buffer.from([...jpeg.slice(0, 2), ...segment, ...jpeg.slice(2)]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

test('adds a record with a cropped photo that has no metadata', async ({ page }) => {
  await openApp(page, '/add/details');
  await page.getByRole('textbox', { name: 'Artist' }).fill('Basalt');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.type('Low Orbit');
  await page.getByRole('button', { name: 'Add a cover' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from your photos' }).click();
  await (await fileChooser).setFiles(await createPhoto(page));
  await expect(page.getByRole('button', { name: 'Change cover' })).toBeEnabled();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('status')).toContainText('Low Orbit');

  await page.reload();
  await waitForApp(page);

  const cover = await page.evaluate(async () => {
    const { collection, covers } = sleevepick.stores;
    const bytes = await covers.readCover(collection.store.getState().records[0]!.customCoverHash!);
    const { width, height } = await createImageBitmap(new Blob([bytes]));
    return { width, height, text: new TextDecoder('latin1').decode(bytes) };
  });
  expect([cover.width, cover.height]).toEqual([1200, 1200]);
  expect(cover.text).not.toContain(METADATA_MARKER);
});

test('merges a second copy from the prompt and leaves the form', async ({ page }) => {
  await openApp(page, '/add/details');
  await storeRows(page, { records: [buildRecord({ artist: 'The Pylons', title: 'Static' })] });
  await page.getByRole('textbox', { name: 'Artist' }).fill('pylons');
  await page.getByRole('textbox', { name: 'Title' }).fill('Static');
  await page.getByRole('button', { name: 'Save', exact: true }).dblclick();

  await page.getByRole('button', { name: 'Merge' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Artist' })).toBeHidden();
  const recordCount = await page.evaluate(
    () => sleevepick.stores.collection.store.getState().records.length,
  );
  expect(recordCount).toBe(1);
});

test('discards a changed form from the sheet', async ({ page }) => {
  await openApp(page, '/add/details');
  await page.getByRole('textbox', { name: 'Artist' }).fill('Basalt');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Artist' })).toBeHidden();
});
