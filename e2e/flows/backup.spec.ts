import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { BACKUP_FIXTURE_PATH, chooseBackupFile } from '../backup';
import { expect, openApp, test } from '../preview';

async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up now' }).click();
  const { records, draws, duplicateGroups, covers } = JSON.parse(
    await readFile(await (await download).path(), 'utf8'),
  );
  return { records, draws, duplicateGroups, covers };
}

async function confirmRestore(page: Page, buttonName: string) {
  await page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('restores a backup, and brings the previous collection back after a restart', async ({
  page,
}) => {
  await openApp(page, '/settings', { sample: 'small' });
  await page.getByRole('button', { name: 'Backup and restore' }).click();
  const expectedContent = await downloadBackup(page);

  await chooseBackupFile(page, BACKUP_FIXTURE_PATH);
  await expect(page.getByLabel('Wishlist: 6 now, 1 in the backup')).toBeVisible();
  await confirmRestore(page, 'Replace my collection');
  const fixture = JSON.parse(await readFile(BACKUP_FIXTURE_PATH, 'utf8'));
  expect(await downloadBackup(page)).toMatchObject({
    draws: fixture.draws,
    covers: fixture.covers,
  });

  await openApp(page, '/backup');
  await page.getByRole('button', { name: /^Bring it back/ }).click();
  await confirmRestore(page, 'Replace my collection');
  expect(await downloadBackup(page)).toEqual(expectedContent);
});
