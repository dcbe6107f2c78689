import type { Page } from '@playwright/test';

import { buildRecords } from '../../test/builders';
import { expect, openApp, storeRows, test, waitForApp } from '../preview';

function getCover(page: Page) {
  return page.getByRole('button', { name: / by / });
}

async function drawNext(page: Page) {
  const countDraws = () =>
    page.evaluate(() => sleevepick.stores.collection.store.getState().recentDraws.length);
  const drawCount = await countDraws();
  await page.getByRole('button', { name: 'Draw' }).click();
  await expect.poll(countDraws).toBe(drawCount + 1);
  return (await getCover(page).getAttribute('aria-label'))!;
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await storeRows(page, {
    records: [...buildRecords(2, { speed: 45 }), ...buildRecords(3, { speed: 33 })],
  });
});

test('swiping the cover down returns to the previous pick', async ({ page }) => {
  const firstPick = await drawNext(page);
  await drawNext(page);
  const box = (await getCover(page).boundingBox())!;

  await page.mouse.move(box.x + 100, box.y + 40);
  await page.mouse.down();
  await page.mouse.move(box.x + 100, box.y + 200, { steps: 12 });
  await page.mouse.up();

  await expect(getCover(page)).toHaveAttribute('aria-label', firstPick);
  await expect(page).toHaveURL(/\/(\?.*)?$/);
});

test('the pick survives a reload', async ({ page }) => {
  const pick = await drawNext(page);

  await page.reload();
  await waitForApp(page);

  await expect(getCover(page)).toHaveAttribute('aria-label', pick);
});

test('a filter chosen in the sheet survives a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: '45 rpm' }).click();
  await page.getByRole('button', { name: '2 records match' }).click();

  await page.reload();

  await expect(page.getByText('each has a 1 in 2 chance')).toBeVisible();
});

test('the sheet opens again after it was dismissed', async ({ page }) => {
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: '5 records match' }).hover();
  await page.mouse.click(200, 60);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Filters' }).click();

  await expect(page.getByRole('dialog', { name: 'Filters' })).toBeInViewport();
});

test('ten quick taps store ten draws', async ({ page }) => {
  await page.getByRole('button', { name: 'Draw' }).click({ clickCount: 10 });

  await expect
    .poll(() =>
      page.evaluate(() => sleevepick.stores.collection.store.getState().recentDraws.length),
    )
    .toBe(10);
});
