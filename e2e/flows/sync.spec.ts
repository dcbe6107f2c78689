import type { Page } from '@playwright/test';

import { startTestServer, type TestServer } from '../../dev/scripts/testServer';
import { buildRecord } from '../../test/builders';
import { enterCode, requestCode } from '../account';
import { expect, openApp, storeRows, test } from '../preview';

const SERVER_START_TIMEOUT_MS = 15 * 60 * 1000;
const record = buildRecord({ artist: 'Harbour Lights', title: 'Slow Tide' });
let server: TestServer;

test.beforeAll(async ({ baseURL }) => {
  test.setTimeout(SERVER_START_TIMEOUT_MS);
  server = await startTestServer({ corsOrigins: [new URL(baseURL!).origin] });
});
test.afterAll(() => server.stop());

async function signIn(page: Page, email: string) {
  await openApp(page, '/settings', { serverUrl: server.url });
  await page.getByRole('button', { name: /Sign in to sync/ }).click();
  await requestCode(page, email);
  await enterCode(page, await server.readLatestCode(email));
  await expect(page.getByText('Synced just now')).toBeVisible();
}

async function openRecord(page: Page) {
  await page.getByRole('tab', { name: 'Crate' }).click();
  await page.getByRole('button', { name: /Slow Tide/ }).click();
}

const getFavoriteControl = (page: Page) =>
  page.getByRole('switch', { name: 'Favourite', exact: true });

test('a favourite appears on the second device without a manual pull', async ({
  page,
  browser,
}) => {
  const secondPage = await (await browser.newContext()).newPage();
  await signIn(page, 'collector@example.com');
  await storeRows(page, { records: [record] });
  await signIn(secondPage, 'collector@example.com');
  await openRecord(secondPage);
  await expect(getFavoriteControl(secondPage)).not.toBeChecked();

  await openRecord(page);
  await getFavoriteControl(page).click();

  await expect(getFavoriteControl(secondPage)).toBeChecked();
  await secondPage.context().close();
});

test('a backup saved to the account restores from it', async ({ page }) => {
  await signIn(page, 'backup@example.com');
  await storeRows(page, { records: [record] });
  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('button', { name: 'Back up or restore' }).click();
  await page.getByRole('button', { name: 'Save a backup to your account' }).click();
  await page.getByRole('button', { name: 'Save backup' }).click();
  await expect(page.getByText('Backup saved to your account').first()).toBeVisible();
  await storeRows(page, {
    records: [{ ...record, title: 'Edited', updatedAt: '2100-01-01T00:00:00.000Z' }],
  });

  await page.getByRole('button', { name: 'Restore from your account' }).click();
  await page.getByRole('button', { name: 'Replace my collection' }).click();

  await expect
    .poll(() =>
      page.evaluate(() => sleevepick.stores.collection.store.getState().records[0]?.title),
    )
    .toBe('Slow Tide');
});
