import { buildRecord, buildRecords } from '../../test/builders';
import { LARGE_PHONE, PORTRAIT_TABLET, SMALL_PHONE, TABLET } from '../devices';
import { openApp, setScenario, storeRows, test, visitApp } from '../preview';
import { captureScreen } from './capture';

const LONG_TITLE = 'When the Tide Comes Back Around We Will Be Waiting by the Harbour Wall '
  .repeat(3)
  .slice(0, 200);

test('start-up', async ({ page }) => {
  await visitApp(page, '/', { database: 'slow' });
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'draw-loading');
  await visitApp(page, '/', { database: 'failOpen' });
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'recovery');
  await openApp(page, '/nowhere');
  await captureScreen(page, 'unknown-route');
});

test('no pick', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'draw-empty');
  await storeRows(page, {
    records: buildRecords(2, { excludedUntil: '9999-01-01T00:00:00.000Z' }),
  });
  await captureScreen(page, 'draw-all-set-aside');
  await storeRows(page, { records: buildRecords(3) });
  await captureScreen(page, 'draw-ready');
  await page.evaluate(() => sleevepick.stores.draw.getState().changeFilters({ speeds: [78] }));
  await captureScreen(page, 'draw-no-match');
});

test('pick and filters', async ({ page }) => {
  await openApp(page, '/', { sample: 'small' });
  await captureScreen(page, 'draw-pick');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByLabel('From').fill('1960');
  await page.getByLabel('To', { exact: true }).fill('1989');
  await page.getByRole('checkbox', { name: /Jazz/ }).click();
  await captureScreen(page, 'draw-filters');
  await page.getByLabel('To', { exact: true }).fill('1950');
  await page.getByRole('checkbox', { name: '78 rpm' }).click();
  await captureScreen(page, 'draw-filters-error');
  await page.getByRole('button', { name: 'No records match' }).click();
  await captureScreen(page, 'draw-pick-no-match');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await setScenario(page, { database: 'failWrites' });
  await page.getByRole('button', { name: 'Draw' }).click();
  await captureScreen(page, 'draw-failed');
});

for (const [name, device] of Object.entries({ small: SMALL_PHONE, large: LARGE_PHONE })) {
  test.describe(`${name} phone`, () => {
    test.use(device);

    test('one record with a long title', async ({ page }) => {
      await openApp(page);
      await captureScreen(page, `draw-empty-${name}`);
      const record = buildRecord({ artist: 'The Tidelines', title: LONG_TITLE, year: 1974 });
      await storeRows(page, { records: [record] });
      await page.getByRole('button', { name: 'Draw' }).click();
      await captureScreen(page, `draw-long-title-${name}`);
    });
  });
}

for (const [name, device] of Object.entries({ landscape: TABLET, portrait: PORTRAIT_TABLET })) {
  test.describe(`${name} tablet`, () => {
    test.use(device);

    test('pick and filters', async ({ page }) => {
      await openApp(page, '/', { sample: 'small' });
      await captureScreen(page, `tablet-draw-${name}`);
      await page.getByRole('button', { name: 'Filters' }).click();
      await captureScreen(page, `tablet-filters-${name}`);
    });
  });
}
