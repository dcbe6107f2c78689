import { readFile } from 'node:fs/promises';

import { createDiscogsCsv } from '../../test/discogsCsv';
import { chooseImportFile } from '../importFile';
import { expect, openApp, test } from '../preview';

test('imports a Discogs export, exports it, and adds nothing from that export', async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Import a collection' }).click();
  await chooseImportFile(page, 'collection.csv', createDiscogsCsv(120));
  await page.getByRole('button', { name: 'Add 120 records' }).click();
  await page.getByRole('button', { name: 'See your records' }).click();
  await expect(page.getByText(/^120 records/).first()).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Export/ }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share 120 records' }).click();
  const download = await downloading;

  await openApp(page, '/import');
  await chooseImportFile(page, download.suggestedFilename(), await readFile(await download.path()));
  await expect(page.getByLabel('Already here, 120')).toBeVisible();
  await expect(page.getByText('Nothing new to add')).toBeVisible();
});
