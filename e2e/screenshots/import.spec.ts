import { createDiscogsCsv } from '../../test/discogsCsv';
import { SMALL_PHONE, TABLET } from '../devices';
import { chooseImportFile } from '../importFile';
import { openApp, setScenario, test } from '../preview';
import { captureScreen } from './capture';

const DISCOGS_EXPORT = `${createDiscogsCsv(1240)}${[
  'MRD 88,Ivory Motel,Vacancy,Meridian,"CD, Album",,1994,7,Uncategorized,,',
  'MRD 91,Basalt (2),Live at the Quarry,Meridian,Cass,,1989,8,Uncategorized,,',
  'MRD 92,,White Label Dub,Meridian,"12""",,1996,9,Uncategorized,,',
  '6.03E+11,Delta Nine,Low Water,Meridian,LP,,1970s,10,Uncategorized,,',
].join('\r\n')}`;

const POLISH_SPREADSHEET = [
  'Wykonawca;Płyta;Rok;Kupiona',
  'Amber Quartet;Night Ferry;1974;3/4/2024',
  'The Pylons;Static Bloom;1981;5/6/2024',
].join('\n');

test('import', async ({ page }) => {
  await openApp(page, '/import');
  await captureScreen(page, 'import-start');
  await chooseImportFile(page, 'collection-20270110.csv', DISCOGS_EXPORT);
  await page.getByRole('button', { name: /^Add 1,241/ }).waitFor();
  await captureScreen(page, 'import-preview');
  await page.getByRole('button', { name: /^Not on vinyl/ }).click();
  await captureScreen(page, 'import-skipped');
  await page.keyboard.press('Escape');
  await page.getByText(/^Not imported/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-columns');

  await setScenario(page, { database: 'failWrites' });
  await page.getByRole('button', { name: /^Add 1,241/ }).click();
  await captureScreen(page, 'import-save-failed');
  await setScenario(page, { database: 'working' });
  await page.evaluate(() => sleevepick.stores.feedback.getState().dismissToast());
  await page.getByRole('button', { name: /^Add 1,241/ }).click();
  await page.getByRole('heading', { name: /added$/ }).waitFor();
  await captureScreen(page, 'import-done');

  await openApp(page, '/import');
  await chooseImportFile(page, 'collection-20270110.csv', DISCOGS_EXPORT);
  await page.getByText('Nothing new to add').waitFor();
  await captureScreen(page, 'import-nothing-new');
});

test('import with unknown columns', async ({ page }) => {
  await openApp(page, '/import');
  await chooseImportFile(page, 'płyty.csv', POLISH_SPREADSHEET);
  await captureScreen(page, 'import-unmatched');
  await page.getByRole('button', { name: 'Artist, Choose' }).click();
  await captureScreen(page, 'import-column-sheet');
  await page.getByRole('radio', { name: /^Wykonawca/ }).click();
  await page.getByRole('button', { name: 'Title, Choose' }).click();
  await page.getByRole('radio', { name: /^Płyta/ }).click();
  await page.getByRole('button', { name: 'Show more' }).click();
  await page.getByRole('button', { name: 'Date added, None' }).click();
  await page.getByRole('radio', { name: /^Kupiona/ }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByText('To add', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-ambiguous-dates');
});

test('import refusal and waiting', async ({ page }) => {
  await openApp(page, '/import');
  await chooseImportFile(page, 'records.csv', Buffer.from('Artist,Title\nÉcho,Minuit', 'latin1'));
  await captureScreen(page, 'import-not-utf8');

  await chooseImportFile(page, 'collection.csv', DISCOGS_EXPORT);
  // A read that never ends holds back the import's transaction.
  await page.evaluate(
    () => void sleevepick.stores.collection.database.read(() => new Promise(() => {})),
  );
  await page.getByRole('button', { name: /^Add 1,241/ }).click();
  await captureScreen(page, 'import-adding');

  await openApp(page, '/import');
  await page.evaluate(() => (Blob.prototype.arrayBuffer = () => new Promise(() => {})));
  await chooseImportFile(page, 'collection.csv', DISCOGS_EXPORT);
  await captureScreen(page, 'import-reading');
});

test('export', async ({ page }) => {
  await openApp(page, '/export');
  await captureScreen(page, 'export-empty');
  await openApp(page, '/export', { sample: 'small' });
  await captureScreen(page, 'export-crate');
});

for (const [name, device] of Object.entries({ small: SMALL_PHONE, tablet: TABLET })) {
  test.describe(name, () => {
    test.use(device);

    test('import and export', async ({ page }) => {
      await openApp(page, '/import');
      await chooseImportFile(page, 'collection-20270110.csv', DISCOGS_EXPORT);
      await captureScreen(page, `import-preview-${name}`);
      await page.getByRole('button', { name: /^Add 1,241/ }).click();
      await page.getByRole('heading', { name: /added$/ }).waitFor();
      await captureScreen(page, `import-done-${name}`);
      await openApp(page, '/export');
      await captureScreen(page, `export-${name}`);
    });
  });
}
