import type { Page } from '@playwright/test';

export const BACKUP_FIXTURE_PATH = 'test/fixtures/backup-v1.json';

/** `file` is a path, or the content of a file. */
export async function chooseBackupFile(page: Page, file: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a backup file' }).click();
  await (
    await fileChooser
  ).setFiles(
    typeof file === 'string'
      ? file
      : { name: 'backup.json', mimeType: 'application/json', buffer: file },
  );
  await page.getByRole('dialog').waitFor();
}
