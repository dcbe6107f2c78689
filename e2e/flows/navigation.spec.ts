import { buildRecord, buildRecords } from '../../test/builders';
import { getButton } from '../lookup';
import { expect, openApp, storeRows, test } from '../preview';

test('a large crate survives an edit made on the screen that covers it', async ({ page }) => {
  await openApp(page, '/crate');
  const firstRecord = buildRecord({ artist: 'Amber Quartet', title: 'Night Ferry' });
  await storeRows(page, { records: [firstRecord, ...buildRecords(2000)] });
  await page.getByRole('button', { name: /^Night Ferry/ }).click();

  await page.getByRole('switch', { name: 'Favourite', exact: true }).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(
    page.getByRole('button', { name: /Favourite.*Night Ferry|Night Ferry.*Favourite/ }),
  ).toBeVisible();
});

test('the toast for a first record leaves the Draw button uncovered', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add a record').click();
  await getButton(page, 'Type it in').click();
  await page.getByRole('textbox', { name: 'Artist' }).fill('Basalt');
  await page.getByRole('textbox', { name: 'Title' }).fill('Low Orbit');

  await getButton(page, 'Save').click();

  const drawButton = getButton(page, 'Draw');
  await expect(drawButton).toBeEnabled();
  const toastBox = (await page.getByRole('status').filter({ hasText: 'Low Orbit' }).boundingBox())!;
  const buttonBox = (await drawButton.boundingBox())!;
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});
