import type { Page } from '@playwright/test';

import type { FakeBehavior } from '../../dev/fakeSyncServer/createFakeSyncServer';
import { FAKE_SIGN_IN_CODE } from '../../dev/fakeSyncServer/fakeSignIn';
import { buildRecord, buildRecords } from '../../test/builders';
import { enterCode, requestCode } from '../account';
import { PORTRAIT_TABLET, SMALL_PHONE, TABLET } from '../devices';
import { openApp, setScenario, storeRows, test } from '../preview';
import { captureScreen } from './capture';

const EMAIL = 'collector@example.com';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

function setBehavior(page: Page, behavior: Partial<FakeBehavior>) {
  return page.evaluate((value) => void Object.assign(fakeSyncServer.behavior, value), behavior);
}

async function openSignIn(page: Page) {
  await openApp(page, '/settings', { server: 'fake', sample: 'small' });
  await pressButton(page, /Sign in to sync\W+Keep/);
}

async function signIn(page: Page, email = EMAIL) {
  await openSignIn(page);
  await requestCode(page, email);
  await enterCode(page, FAKE_SIGN_IN_CODE);
  await page.getByText('Everything is up to date.').waitFor();
  await page.evaluate(() => sleevepick.stores.feedback.getState().dismissToast());
}

test('a build without a server', async ({ page }) => {
  await openApp(page, '/settings', { serverUrl: '' });
  await captureScreen(page, 'sync-unavailable');
});

test('sign-in', async ({ page }) => {
  await openSignIn(page);
  await captureScreen(page, 'sign-in-email');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-invalid-email');
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await setScenario(page, { network: 'offline' });
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-offline');
  await setScenario(page, { network: 'online' });
  await requestCode(page, EMAIL);
  await captureScreen(page, 'sign-in-code');
  await enterCode(page, '11111111');
  await captureScreen(page, 'sign-in-wrong-code');
  await setScenario(page, { server: 'fakeDown' });
  await enterCode(page, FAKE_SIGN_IN_CODE);
  await captureScreen(page, 'sign-in-server-down');
});

test('status', async ({ page }) => {
  await signIn(page);
  await captureScreen(page, 'sync-synced');
  await setScenario(page, { network: 'offline' });
  await storeRows(page, { records: buildRecords(3) });
  await captureScreen(page, 'sync-offline');
  await setScenario(page, { network: 'online', server: 'fakeDown' });
  await captureScreen(page, 'sync-failed');
  await setScenario(page, { server: 'fake' });
  await storeRows(page, {
    records: [buildRecord({ artist: 'Harbour Lights', title: 'Slow Tide', year: 2974 })],
  });
  await page.evaluate(() => sleevepick.stores.account.getState().syncNow());
  await captureScreen(page, 'sync-rejected');
  await setScenario(page, { server: 'fakeUnauthorized' });
  await pressButton(page, 'Sync now');
  await captureScreen(page, 'sync-expired');
});

test('progress', async ({ page }) => {
  await signIn(page);
  await setBehavior(page, { delayMs: 5000 });
  await storeRows(page, { records: buildRecords(2400) });
  await page.getByText('Sent: 1,000 of 2,400').waitFor();
  await captureScreen(page, 'sync-progress');
});

test('account', async ({ page }) => {
  await signIn(page);
  await pressButton(page, /^Account/);
  await captureScreen(page, 'account');
  await setScenario(page, { network: 'offline' });
  await storeRows(page, { records: buildRecords(2) });
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Delete account/);
  await page.getByText('Delete your account?').waitFor();
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-delete-offline');
  await pressButton(page, 'Cancel');
  await setScenario(page, { network: 'online' });
  await pressButton(page, 'Sign in as someone else');
  await requestCode(page, 'other@example.com');
  await enterCode(page, FAKE_SIGN_IN_CODE);
  await captureScreen(page, 'sign-in-conflict');
});

test('backup', async ({ page }) => {
  await signIn(page);
  await pressButton(page, /^Account/);
  await pressButton(page, 'Back up or restore');
  await captureScreen(page, 'account-backup');
  await pressButton(page, 'Save a backup to your account');
  await captureScreen(page, 'account-backup-save');
  await pressButton(page, 'Save backup');
  await page.getByText('Backup saved to your account').first().waitFor();
  await pressButton(page, 'Restore from your account');
  await page.getByText('Every device will change').first().waitFor();
  await captureScreen(page, 'account-backup-restore');
});

test.describe('small phone', () => {
  test.use(SMALL_PHONE);

  test('a long address', async ({ page }) => {
    const email = 'a.collector.with.a.very.long.address@records.example.com';
    await signIn(page, email);
    await pressButton(page, /^Account/);
    await captureScreen(page, 'account-small');
    await pressButton(page, 'Sign in as someone else');
    await requestCode(page, email);
    await captureScreen(page, 'sign-in-code-small');
  });
});

for (const [name, device] of Object.entries({ landscape: TABLET, portrait: PORTRAIT_TABLET })) {
  test.describe(`${name} tablet`, () => {
    test.use(device);

    test('status', async ({ page }) => {
      await signIn(page);
      await captureScreen(page, `tablet-sync-${name}`);
    });
  });
}
