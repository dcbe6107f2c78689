import path from 'node:path';

import type { Page } from '@playwright/test';

import { buildRecord } from '../../test/builders';
import { TABLET } from '../devices';
import { dragFileOver, holdRecord, movePointerTo } from '../dragAndDrop';
import { expect, openApp, storeRows, test } from '../preview';

const record = buildRecord({ artist: 'Cinder Choir', title: 'Embers' });

test.use(TABLET);

async function openCrate(page: Page, direction = 'ltr') {
  await openApp(page, '/crate', { direction });
  await storeRows(page, { records: [record] });
  return page.getByRole('button', { name: /^Embers, Cinder Choir/ });
}

for (const direction of ['ltr', 'rtl']) {
  test(`drags a row onto Wishlist and undoes it, ${direction}`, async ({ page }) => {
    const row = await openCrate(page, direction);
    const target = page.getByRole('tab', { name: 'Wishlist' });

    await holdRecord(page, row);
    await movePointerTo(page, target);
    const previewBox = (await page.getByTestId('drag-preview').boundingBox())!;
    const targetBox = (await target.boundingBox())!;
    expect(Math.abs(previewBox.x - targetBox.x)).toBeLessThan(targetBox.width);
    await page.mouse.up();

    await expect(page.getByText('“Embers” moved to your Wishlist')).toBeVisible();
    await expect(row).toBeHidden();
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(row).toBeVisible();
  });
}

test('pulls a row onto Exclusions without holding it', async ({ page }) => {
  const row = await openCrate(page);

  await row.hover();
  await page.mouse.down();
  await movePointerTo(page, page.getByRole('tab', { name: 'Exclusions' }));
  await page.mouse.up();

  await expect(row).toHaveAccessibleName(/Set aside$/);
  await expect(page.getByRole('tab', { name: 'Exclusions, 1' })).toBeVisible();
});

test('changes nothing when a row is dropped outside a target', async ({ page }) => {
  const row = await openCrate(page);

  await holdRecord(page, row);
  await movePointerTo(page, page.getByRole('tab', { name: 'Wishlist' }));
  await movePointerTo(page, page.getByRole('tab', { name: 'History' }));
  await page.mouse.up();

  await expect(page.getByTestId('drag-preview')).toBeHidden();
  await expect(row).toHaveAccessibleName('Embers, Cinder Choir');
  await expect(page.getByRole('status')).toBeHidden();
});

test('opens the menu when a row is held and released', async ({ page }) => {
  await holdRecord(page, await openCrate(page));
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Move to Wishlist' })).toBeVisible();
});

test('takes a dropped image as the cover and refuses another file', async ({ page }) => {
  await (await openCrate(page)).click();
  const cover = page.getByTestId('file-drop-view');

  const dropDocument = await dragFileOver(page, cover, path.resolve('package.json'));
  await dropDocument();
  await expect(page.getByText(/^That isn’t a picture/)).toBeVisible();

  const dropImage = await dragFileOver(page, cover, path.resolve('assets/icon.png'));
  await dropImage();
  await expect(page.getByText('Cover changed')).toBeVisible();
  await expect(cover.locator('img')).toBeVisible();
});
