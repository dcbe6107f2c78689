import { readFileSync } from 'node:fs';

import { FAKE_SIGN_IN_CODE } from '../../dev/fakeSyncServer/fakeSignIn';
import { BACKUP_FIXTURE_PATH, chooseBackupFile } from '../backup';
import { SMALL_PHONE, TABLET } from '../devices';
import { openApp, setScenario, test } from '../preview';
import { captureScreen } from './capture';

test('settings', async ({ page }) => {
  await openApp(page, '/settings', { sample: 'small' });
  await captureScreen(page, 'settings');
  await page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await page.getByRole('button', { name: 'Privacy' }).click();
  await captureScreen(page, 'settings-privacy');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'About' }).click();
  await captureScreen(page, 'settings-about');
});

test('language', async ({ page }) => {
  await openApp(page, '/language', { direction: 'ltr' });
  await captureScreen(page, 'settings-language');
  await page.getByRole('radio', { name: 'עברית' }).click();
  await captureScreen(page, 'settings-language-reload');
  await page.getByRole('dialog').getByRole('button').last().click();
  await page.getByText('Bahasa Indonesia').hover();
  await page.mouse.wheel(0, -2000);
  await captureScreen(page, 'settings-language-reload-postponed');
});

test('backup on a new install', async ({ page }) => {
  await openApp(page, '/backup');
  await captureScreen(page, 'backup-empty');
  await chooseBackupFile(page, readFileSync(BACKUP_FIXTURE_PATH).subarray(0, 900));
  await captureScreen(page, 'backup-refused');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await chooseBackupFile(page, BACKUP_FIXTURE_PATH);
  await captureScreen(page, 'backup-confirm-new');
});

test('backup with a collection', async ({ page }) => {
  await openApp(page, '/backup', { sample: 'small' });
  await captureScreen(page, 'backup');
  await chooseBackupFile(page, BACKUP_FIXTURE_PATH);
  await captureScreen(page, 'backup-confirm');
  await setScenario(page, { database: 'failWrites' });
  await page.getByRole('button', { name: 'Replace my collection' }).click();
  await captureScreen(page, 'backup-restore-failed');
  await setScenario(page, { database: 'working' });
  await page.getByRole('button', { name: 'Replace my collection' }).click();
  await captureScreen(page, 'backup-restored');
  await page.getByText('Collection restored').first().waitFor({ state: 'hidden' });
  await captureScreen(page, 'backup-rollback');
  await page.getByRole('button', { name: 'Discard it' }).click();
  await captureScreen(page, 'backup-discard');
});

test('backup while busy and after a failure', async ({ page }) => {
  await openApp(page, '/backup', { sample: 'small' });
  await setScenario(page, { database: 'failReads' });
  await page.getByRole('button', { name: 'Back up now' }).click();
  await captureScreen(page, 'backup-write-failed');
  await page.evaluate(() => {
    void sleevepick.stores.backup.getState().openBackup(() => new Promise(() => {}));
  });
  await captureScreen(page, 'backup-reading');
});

test('backup while signed in', async ({ page }) => {
  await openApp(page, '/backup', { sample: 'small', server: 'fake' });
  await page.evaluate(async (code) => {
    const account = sleevepick.stores.account.getState();
    await account.requestCode('collector@example.com');
    await account.signIn('collector@example.com', code);
  }, FAKE_SIGN_IN_CODE);
  await captureScreen(page, 'backup-signed-in');
  await chooseBackupFile(page, BACKUP_FIXTURE_PATH);
  await captureScreen(page, 'backup-confirm-signed-in');
  await setScenario(page, { server: 'fakeSlow' });
  await page.getByRole('button', { name: 'Replace my collection' }).click();
  await captureScreen(page, 'backup-restoring');
});

test.describe('small phone', () => {
  test.use(SMALL_PHONE);

  test('backup', async ({ page }) => {
    await openApp(page, '/backup', { sample: 'small' });
    await captureScreen(page, 'backup-small');
    await chooseBackupFile(page, BACKUP_FIXTURE_PATH);
    await captureScreen(page, 'backup-confirm-small');
  });
});

test.describe('tablet', () => {
  test.use(TABLET);

  test('settings', async ({ page }) => {
    await openApp(page, '/settings', { sample: 'small' });
    await captureScreen(page, 'tablet-settings');
  });
});
