import { buildDraw, buildRecord } from '../../test/builders';
import { expect, openApp, storeRows, test } from '../preview';

const record = buildRecord({ artist: 'Cinder Choir', title: 'Embers' });
const RECORD_NAME = /Embers, Cinder Choir/;

test('excludes a record from History and clears the exclusion', async ({ page }) => {
  await openApp(page, '/history');
  await storeRows(page, { records: [record], draws: [buildDraw(record)] });

  await page.getByRole('button', { name: RECORD_NAME }).click();
  await page.getByRole('button', { name: 'Set aside' }).click();
  await page.getByRole('button', { name: 'For a week' }).click();
  await expect(page.getByText(/^Set aside until/)).toBeVisible();

  await openApp(page, '/exclusions');
  await page.getByRole('button', { name: 'Bring back: Embers' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing is set aside' })).toBeVisible();
});

test('restores a deleted record with its history after a restart', async ({ page }) => {
  await openApp(page, '/history');
  await storeRows(page, { records: [record], draws: [buildDraw(record)] });

  await page.getByRole('button', { name: RECORD_NAME }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'No draws yet' })).toBeVisible();

  await openApp(page, '/deleted');
  await page.getByRole('button', { name: 'Restore: Embers' }).click();
  await page.getByRole('button', { name: 'Go to Crate' }).click();
  await expect(page.getByRole('button', { name: RECORD_NAME })).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('1 play · 1 of 1 record drawn')).toBeVisible();
});

test('scrolls History to its first draw with a bounded number of rows', async ({ page }) => {
  const drawCount = 200;
  await openApp(page, '/history');
  await storeRows(page, {
    records: [record],
    draws: Array.from({ length: drawCount }, (_, index) =>
      buildDraw(record, { device: index === 0 ? 'watch' : 'phone' }),
    ),
  });
  const entries = page.getByRole('button', { name: RECORD_NAME });
  await entries.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: /, Watch, / })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });

  expect(await entries.count()).toBeLessThan(drawCount / 4);
});
