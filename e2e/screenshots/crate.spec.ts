import type { Page } from '@playwright/test';

import { buildRecord } from '../../test/builders';
import { SMALL_PHONE } from '../devices';
import { openApp, setScenario, storeRows, test } from '../preview';
import { captureScreen } from './capture';

const LONG_TITLE = 'When the Tide Comes Back Around We Will Be Waiting by the Wall '.repeat(3);
const NON_LATIN_ARTISTS =
  'Кино Аквариум Йорш Їжак Ґава Άλφα Ωμέγα さくら カモメ 王菲 陈升 邓丽君 방울 김밥 أمل שיר เมฆ';

const BADGED_RECORDS = [
  buildRecord({ artist: 'Aardvark Trio', title: LONG_TITLE, year: 1971, favorite: true }),
  buildRecord({
    artist: 'Abacus',
    title: 'Sums',
    excludedUntil: '9999-01-01T00:00:00.000Z',
    favorite: true,
  }),
  buildRecord({ artist: 'Abacus', title: 'Sums' }),
  buildRecord({ artist: '', title: '', barcode: '4006381333931' }),
];

async function chooseSortOptions(page: Page, ...names: string[]) {
  await page.getByRole('button', { name: 'Sort and view' }).click();
  for (const name of names) await page.getByRole('radio', { name }).click();
  await page.getByRole('button', { name: 'Close' }).click();
}

async function holdLetterIndex(page: Page, fraction: number) {
  const box = (await page.getByRole('slider', { name: 'Jump to a letter' }).boundingBox())!;
  await page.mouse.move(box.x + box.width / 2, box.y + box.height * fraction);
  await page.mouse.down();
}

test('empty', async ({ page }) => {
  await openApp(page, '/crate');
  await captureScreen(page, 'crate-empty');
  await page.getByRole('tab', { name: 'Wishlist' }).click();
  await captureScreen(page, 'wishlist-empty');
});

test('views and search', async ({ page }) => {
  await openApp(page, '/crate', { sample: 'small' });
  await captureScreen(page, 'crate-grid');
  await storeRows(page, { records: BADGED_RECORDS });
  await chooseSortOptions(page, 'Date added');
  await captureScreen(page, 'crate-by-date');
  await chooseSortOptions(page, 'Artist', 'List');
  await captureScreen(page, 'crate-list');
  await page.getByRole('searchbox').fill('4006');
  await captureScreen(page, 'crate-search');
  await page.getByRole('searchbox').fill('zither');
  await captureScreen(page, 'crate-no-results');
});

test('sheets', async ({ page }) => {
  await openApp(page, '/crate', { sample: 'small' });
  await page.getByRole('button', { name: 'Sort and view' }).click();
  await captureScreen(page, 'crate-sort');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'More' }).click();
  await captureScreen(page, 'crate-menu');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /, / }).first().click({ delay: 800 });
  await captureScreen(page, 'crate-actions');
});

test('wishlist', async ({ page }) => {
  await openApp(page, '/wishlist', { sample: 'small' });
  await captureScreen(page, 'wishlist');
  await page
    .getByRole('button', { name: /^Got it/ })
    .first()
    .click();
  await captureScreen(page, 'wishlist-got-it');
  await setScenario(page, { database: 'failWrites' });
  await page
    .getByRole('button', { name: /^Got it/ })
    .first()
    .click();
  await captureScreen(page, 'wishlist-failed');
});

test.describe('small phone', () => {
  test.use(SMALL_PHONE);

  test('letter index over several scripts', async ({ page }) => {
    await openApp(page, '/crate', { sample: 'small' });
    const records = NON_LATIN_ARTISTS.split(' ').map((artist) => buildRecord({ artist }));
    await storeRows(page, { records: [...records, ...BADGED_RECORDS] });
    await captureScreen(page, 'crate-grid-small');
    await holdLetterIndex(page, 0.7);
    await captureScreen(page, 'crate-letter-index-small');
    await page.mouse.up();
    await page.getByRole('tab', { name: 'Wishlist' }).click();
    await captureScreen(page, 'wishlist-small');
  });
});
