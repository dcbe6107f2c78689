import type { Page } from '@playwright/test';

import { SAMPLE_BARCODES } from '../../dev/lookup/sampleReleases';
import { buildRecord } from '../../test/builders';
import { SMALL_PHONE, TABLET } from '../devices';
import { getButton, scanSample, submitDiscogsToken } from '../lookup';
import { openApp, setScenario, storeRows, test } from '../preview';
import { captureScreen } from './capture';

const WISHED_RECORD = buildRecord({
  kind: 'wishlist',
  artist: 'Amber Quartet',
  title: 'Night Ferry',
  year: 2000,
  barcode: SAMPLE_BARCODES['Several matches'],
});

function openLookup(page: Page, name: keyof typeof SAMPLE_BARCODES, parameters = {}) {
  return openApp(page, `/add/details?barcode=${SAMPLE_BARCODES[name]}`, parameters);
}

async function searchArtist(page: Page, artist: string) {
  await page.getByLabel('Artist', { exact: true }).fill(artist);
  await getButton(page, 'Search').click();
}

test('scanner', async ({ page }) => {
  await openApp(page, '/add');
  await storeRows(page, { records: [WISHED_RECORD] });
  await captureScreen(page, 'scanner');
  await scanSample(page, 'One match');
  await page.getByText(/^12" Vinyl/).waitFor();
  await captureScreen(page, 'lookup-match');
  await getButton(page, 'Save and scan next').click();
  await captureScreen(page, 'scanner-added');
  await scanSample(page, 'Several matches');
  await captureScreen(page, 'scanner-on-wishlist');
  await scanSample(page, 'One match');
  await page.getByRole('switch', { name: 'Torch' }).click();
  await captureScreen(page, 'scanner-in-crate');
  await getButton(page, 'Type the barcode').click();
  await page.getByLabel('Barcode', { exact: true }).fill('5099902988024');
  await getButton(page, 'Look up').click();
  await captureScreen(page, 'scanner-invalid-barcode');
});

test('draft', async ({ page }) => {
  await openApp(page, '/add', { network: 'offline' });
  await scanSample(page, 'No match');
  await captureScreen(page, 'scanner-offline');
  await getButton(page, /^Saved for later/).click();
  await captureScreen(page, 'lookup-draft');
  await setScenario(page, { network: 'online' });
  await page.getByText('Not found, fill in manually').waitFor();
  await captureScreen(page, 'lookup-draft-not-found');
});

test('camera permission', async ({ page }) => {
  await openApp(page, '/add', { camera: 'undetermined' });
  await captureScreen(page, 'scanner-permission');
  await openApp(page, '/add?kind=wishlist', { camera: 'denied' });
  await captureScreen(page, 'scanner-denied');
});

test('lookup', async ({ page }) => {
  await openLookup(page, 'Several matches', { lookup: 'slow' });
  await captureScreen(page, 'lookup-running');
  await getButton(page, 'Stop').click();
  await captureScreen(page, 'lookup-stopped');
  await setScenario(page, { lookup: 'allDown' });
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'lookup-unavailable');
  await setScenario(page, { lookup: 'working', network: 'offline' });
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'lookup-offline');
  await setScenario(page, { network: 'online' });
  await getButton(page, 'Try again').click();
  await getButton(page, '2 other matches').waitFor();
  await captureScreen(page, 'lookup-several-matches');
  await getButton(page, '2 other matches').click();
  await captureScreen(page, 'lookup-choose-match');
  await page.getByText('Not vinyl').click();
  await page.getByText(/^CD ·/).waitFor();
  await captureScreen(page, 'lookup-not-vinyl');
});

test('discogs', async ({ page }) => {
  await openLookup(page, 'Only on Discogs');
  await getButton(page, 'Connect Discogs').waitFor();
  await captureScreen(page, 'lookup-not-found');
  await getButton(page, 'Connect Discogs').click();
  await captureScreen(page, 'discogs-disconnected');
  await submitDiscogsToken(page, 'refused');
  await captureScreen(page, 'discogs-invalid-token');
  await submitDiscogsToken(page, 'accepted');
  await captureScreen(page, 'discogs-connected');
  await page.evaluate(() => sleevepick.stores.discogs.getState().markRefused());
  await captureScreen(page, 'discogs-refused');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'lookup-fallback-match');
});

test('search', async ({ page }) => {
  await openApp(page, '/add/search', { lookup: 'slow' });
  await captureScreen(page, 'search-empty');
  await searchArtist(page, 'Amber');
  await captureScreen(page, 'search-loading');
  await setScenario(page, { lookup: 'working' });
  await searchArtist(page, 'Amber');
  await captureScreen(page, 'search-results');
  await searchArtist(page, 'Nobody');
  await captureScreen(page, 'search-no-results');
  await page.evaluate(() => sleevepick.stores.discogs.getState().connect('accepted'));
  await searchArtist(page, 'Delta');
  await page.getByText('Riverside Dub').first().waitFor();
  await captureScreen(page, 'search-fallback-results');
  await setScenario(page, { lookup: 'allDown' });
  await page.getByRole('radio', { name: 'Catalogue no.' }).click();
  await page.getByRole('textbox').fill('MRD 1042');
  await getButton(page, 'Search').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'search-failed');
});

test('fill in', async ({ page }) => {
  await openApp(page, '/fill-in');
  await captureScreen(page, 'fill-in-complete');
  const artists = ['Basalt', 'Umber', 'Nobody', 'Kite Season', 'Glasshouse', 'Moth Cinema'];
  const titles = ['Slow Tide', 'Paper Maps', 'Demos', 'Embers', 'Perennial', 'Vacancy'];
  await storeRows(page, {
    records: artists.map((artist, index) => buildRecord({ artist, title: titles[index] })),
  });
  await captureScreen(page, 'fill-in-ready');
  await getButton(page, 'Start').click();
  await page.getByText('3 of 6').waitFor();
  await setScenario(page, { lookup: 'slow' });
  await captureScreen(page, 'fill-in-running');
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'fill-in-paused');
  await setScenario(page, { lookup: 'working', network: 'offline' });
  await getButton(page, 'Resume').click();
  await captureScreen(page, 'fill-in-offline');
  await setScenario(page, { network: 'online' });
  await page.getByText('Finished').waitFor();
  await captureScreen(page, 'fill-in-finished');
});

for (const [name, device] of Object.entries({ small: SMALL_PHONE, tablet: TABLET })) {
  test.describe(name, () => {
    test.use(device);
    test('scanner size', async ({ page }) => {
      await openApp(page, '/add');
      await storeRows(page, { records: [WISHED_RECORD] });
      await scanSample(page, 'Several matches');
      await captureScreen(page, `scanner-${name}`);
    });
  });
}
