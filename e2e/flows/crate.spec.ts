import { buildRecords } from '../../test/builders';
import { SMALL_PHONE } from '../devices';
import { expect, openApp, storeRows, test } from '../preview';

test.use(SMALL_PHONE);

test('jumps to a letter, searches, and returns to the top of a new order', async ({ page }) => {
  await openApp(page, '/crate');
  const records = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap((letter) =>
    buildRecords(20, { artist: `${letter}${letter} Band` }),
  );
  await storeRows(page, { records });
  const getTiles = (artist: string) => page.getByRole('button', { name: `, ${artist}` });
  const getVisibleTileCount = (artist: string) =>
    getTiles(artist).evaluateAll(
      (tiles) =>
        tiles
          .map((tile) => tile.getBoundingClientRect())
          .filter(({ top }) => top > 100 && top < window.innerHeight - 100).length,
    );

  const index = page.getByRole('slider', { name: 'Jump to a letter' });
  const { x, y, width, height } = (await index.boundingBox())!;
  await page.mouse.click(x + width / 2, y + height - 4);
  await expect.poll(() => getVisibleTileCount('ZZ Band')).toBeGreaterThan(0);

  await page.getByRole('searchbox').fill('band');
  await expect.poll(() => getVisibleTileCount('AA Band')).toBeGreaterThan(0);
  await page.getByRole('searchbox').fill('band mm');
  await expect.poll(() => getVisibleTileCount('MM Band')).toBeGreaterThan(0);
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect.poll(() => getVisibleTileCount('AA Band')).toBeGreaterThan(0);

  await page.mouse.click(x + width / 2, y + height / 2);
  await page.getByRole('button', { name: 'Sort and view' }).click();
  await page.getByRole('radio', { name: 'Z to A' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect.poll(() => getVisibleTileCount('ZZ Band')).toBeGreaterThan(0);
});
