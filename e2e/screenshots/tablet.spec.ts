import path from 'node:path';

import { PORTRAIT_TABLET, TABLET } from '../devices';
import { dragFileOver, holdRecord, movePointerTo } from '../dragAndDrop';
import { openApp, test } from '../preview';
import { captureScreen } from './capture';

for (const [name, device] of Object.entries({ landscape: TABLET, portrait: PORTRAIT_TABLET })) {
  test.describe(name, () => {
    test.use(device);

    test('split views and a drag', async ({ page }) => {
      await openApp(page, '/crate', { sample: 'small' });
      await captureScreen(page, `tablet-nothing-selected-${name}`);
      const rows = page.getByRole('button', { name: /, / });
      await rows.nth(2).click();
      await captureScreen(page, `tablet-crate-${name}`);
      await holdRecord(page, rows.nth(5));
      await movePointerTo(page, page.getByRole('tab', { name: /^Exclusions/ }));
      await captureScreen(page, `tablet-drag-${name}`);
      await page.mouse.up();
      await page.getByRole('tab', { name: 'Wishlist' }).click();
      await page.getByRole('button', { name: /^Riverside Weather/ }).click();
      await captureScreen(page, `tablet-wishlist-${name}`);
    });
  });
}

test.describe('landscape', () => {
  test.use(TABLET);

  test('a window that narrows and widens', async ({ page }) => {
    await openApp(page, '/crate', { sample: 'small' });
    await page.getByRole('button', { name: /^Blue Rain/ }).click();
    await page.setViewportSize({ width: 375, height: TABLET.viewport.height });
    await page.getByRole('button', { name: 'Back' }).waitFor();
    await captureScreen(page, 'tablet-narrow');
    await page.setViewportSize(TABLET.viewport);
    await page.getByRole('searchbox').waitFor();
    await captureScreen(page, 'tablet-widened');
  });

  test('grid and a file over the cover', async ({ page }) => {
    await openApp(page, '/crate', { sample: 'small' });
    await page.getByRole('button', { name: 'Sort and view' }).click();
    await page.getByRole('radio', { name: 'Grid' }).click();
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: /, / }).nth(4).click();
    const drop = await dragFileOver(
      page,
      page.getByTestId('file-drop-view'),
      path.resolve('package.json'),
    );
    await captureScreen(page, 'tablet-cover-drop');
    await drop();
    await captureScreen(page, 'tablet-cover-refused');
  });
});

test.describe('right to left', () => {
  test.use(TABLET);

  test('a drag from the grid', async ({ page }) => {
    await openApp(page, '/crate', { sample: 'small', direction: 'rtl' });
    await page.evaluate(() => sleevepick.stores.crateSettings.setState({ view: 'grid' }));
    await holdRecord(page, page.getByRole('button', { name: /^Blue Rain/ }));
    await movePointerTo(page, page.getByRole('tab', { name: 'Wishlist' }));
    await captureScreen(page, 'tablet-drag-rtl');
  });
});
