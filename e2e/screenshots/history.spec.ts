import { PORTRAIT_TABLET, SMALL_PHONE, TABLET } from '../devices';
import { openApp, setScenario, test } from '../preview';
import { captureScreen } from './capture';

test('timeline and dates', async ({ page }) => {
  await openApp(page, '/history');
  await captureScreen(page, 'history-empty');
  await page.evaluate(() => sleevepick.loadSample({ recordCount: 60, drawCount: 90 }));
  await captureScreen(page, 'history');
  await page.getByRole('radio', { name: 'Dates' }).click();
  await captureScreen(page, 'history-dates');
  await page.getByLabel('To', { exact: true }).fill('2001-03-12');
  await page.getByRole('button', { name: 'Show draws' }).click();
  await captureScreen(page, 'history-no-match');
  await setScenario(page, { database: 'failReads' });
  await page.getByRole('button', { name: 'Show all draws' }).click();
  await captureScreen(page, 'history-failed');
});

test('loading', async ({ page }) => {
  await openApp(page, '/', { sample: 'small' });
  await page.evaluate(() => {
    void sleevepick.stores.collection.database.read(() => new Promise(() => {}));
  });
  await page.getByRole('tab', { name: 'History' }).click();
  await captureScreen(page, 'history-loading');
});

test.describe('small phone', () => {
  test.use(SMALL_PHONE);

  test('timeline', async ({ page }) => {
    await openApp(page, '/history', { sample: 'small' });
    await captureScreen(page, 'history-small');
  });
});

for (const [name, device] of Object.entries({ landscape: TABLET, portrait: PORTRAIT_TABLET })) {
  test.describe(`${name} tablet`, () => {
    test.use(device);

    test('timeline with a record', async ({ page }) => {
      await openApp(page, '/history', { sample: 'small' });
      await page
        .getByRole('button', { name: /, (Fair|Weighted), / })
        .first()
        .click();
      await captureScreen(page, `tablet-history-${name}`);
    });
  });
}
