import { buildRecord } from '../../test/builders';
import { SMALL_PHONE, TABLET } from '../devices';
import { openApp, setScenario, storeRows, test } from '../preview';
import { captureScreen } from './capture';

const record = buildRecord({
  artist: 'Harbour Lights',
  title: 'Slow Tide',
  year: 1974,
  genres: ['Soul', 'Jazz'],
  speed: 33,
  label: 'Meridian',
  catalogNo: 'MRD 1042',
  barcode: '075678164125',
  notes: 'Gatefold, with the lyric sheet.',
});

test('new record', async ({ page }) => {
  await openApp(page, '/add/details');
  await captureScreen(page, 'form-new');
});

test('edit', async ({ page }) => {
  await openApp(page, `/edit/${record.id}`, { sample: 'small' });
  await captureScreen(page, 'form-not-found');
  await storeRows(page, { records: [record] });
  await captureScreen(page, 'form-edit');
  await page.getByLabel('Add a genre').fill('Ro');
  await page.getByLabel('Notes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-genres');
  await setScenario(page, { database: 'failWrites' });
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'form-save-failed');
  await page.evaluate(() => sleevepick.stores.feedback.getState().dismissToast());
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'form-discard');
});

test('draft and errors', async ({ page }) => {
  const draft = buildRecord({ artist: '', title: '', barcode: '075678164125' });
  await openApp(page, `/edit/${draft.id}`);
  await storeRows(page, { records: [draft] });
  await captureScreen(page, 'form-draft');
  await page.getByRole('textbox', { name: 'Year' }).fill('1874');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'form-errors');
});

test('cover', async ({ page }) => {
  async function choosePicture(files: string | { name: string; mimeType: string; buffer: Buffer }) {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose from your photos' }).click();
    await (await fileChooser).setFiles(files);
  }

  await openApp(page, `/edit/${record.id}`, { camera: 'denied' });
  await storeRows(page, { records: [record] });
  await page.getByRole('button', { name: 'Add a cover' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await captureScreen(page, 'form-camera-denied');
  await page.getByRole('button', { name: 'Add a cover' }).click();
  await choosePicture('assets/icon.png');
  await page.getByRole('button', { name: 'Change cover' }).click();
  await captureScreen(page, 'form-cover-sheet');
  await choosePicture({ name: 'broken.png', mimeType: 'image/png', buffer: Buffer.from('text') });
  await captureScreen(page, 'form-cover-failed');
});

for (const [name, device] of Object.entries({ small: SMALL_PHONE, tablet: TABLET })) {
  test.describe(name, () => {
    test.use(device);

    test('edit', async ({ page }) => {
      await openApp(page, `/edit/${record.id}`);
      await storeRows(page, { records: [record] });
      await captureScreen(page, `form-edit-${name}`);
    });
  });
}
