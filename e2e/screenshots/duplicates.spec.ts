import type { Page } from '@playwright/test';

import { buildDraw, buildRecord } from '../../test/builders';
import { SMALL_PHONE, TABLET } from '../devices';
import { openApp, storeRows, test } from '../preview';
import { captureScreen } from './capture';

const names = { artist: 'Delta Nine', title: 'Riverside Dub', year: 1982 };
const original = buildRecord({
  ...names,
  genres: ['Dub'],
  speed: 33,
  label: 'Meridian',
  catalogNo: 'MRD 1042',
  barcode: '075678164125',
  favorite: true,
  createdAt: '2024-03-02T12:00:00.000Z',
});
const copy = buildRecord({ ...names, genres: ['Reggae'], notes: 'Second copy, from a fair.' });
const draws = [buildDraw(original), buildDraw(original), buildDraw(copy)];

async function openPrompt(page: Page) {
  const edited = buildRecord({ ...names, year: null, genres: ['Reggae'] });
  await openApp(page, `/edit/${edited.id}`);
  await storeRows(page, { records: [original, edited], draws: draws.slice(0, 2) });
  await page.getByRole('textbox', { name: 'Year' }).fill('1982');
  await page.getByRole('button', { name: 'Save' }).click();
}

test('open groups', async ({ page }) => {
  await openApp(page, '/duplicates');
  await captureScreen(page, 'duplicates-empty');
  await storeRows(page, { records: [original, copy], draws });
  await captureScreen(page, 'duplicates');
  await storeRows(page, { records: [buildRecord({ ...names, kind: 'wishlist' })] });
  await captureScreen(page, 'duplicates-three');
  await page.getByRole('button', { name: /^Merge/ }).click();
  await captureScreen(page, 'duplicates-merged');
});

test('prompt', async ({ page }) => {
  await openPrompt(page);
  await captureScreen(page, 'duplicate-prompt');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await storeRows(page, { records: [copy] });
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'duplicate-prompt-several');
});

for (const [name, device] of Object.entries({ small: SMALL_PHONE, tablet: TABLET })) {
  test.describe(name, () => {
    test.use(device);

    test('open groups', async ({ page }) => {
      await openApp(page, '/duplicates');
      await storeRows(page, { records: [original, copy], draws });
      await captureScreen(page, `duplicates-${name}`);
    });

    test('prompt', async ({ page }) => {
      await openPrompt(page);
      await captureScreen(page, `duplicate-prompt-${name}`);
    });
  });
}
