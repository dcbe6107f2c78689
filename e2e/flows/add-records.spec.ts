import { getButton, scanSample, submitDiscogsToken } from '../lookup';
import { expect, openApp, setScenario, test } from '../preview';

test('scans a stack of records into the crate', async ({ page }) => {
  const title = page.getByRole('textbox', { name: 'Title' });
  await openApp(page, '/crate');
  await getButton(page, 'Add your first record').click();

  await scanSample(page, 'One match');
  await expect(title).toHaveValue('Low Orbit');
  await getButton(page, 'Save and scan next').click();
  await expect(page.getByText('Added · 1 so far')).toBeVisible();

  await setScenario(page, { network: 'offline' });
  await scanSample(page, 'Several matches');
  await expect(page.getByText('Saved for later · 2 so far')).toBeVisible();
  await setScenario(page, { network: 'online' });
  await expect(page.getByText('Night Ferry').filter({ visible: true })).toBeVisible();

  await scanSample(page, 'Only on Discogs');
  await getButton(page, 'Connect Discogs').click();
  await submitDiscogsToken(page, 'token');
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(title).toHaveValue('Riverside Dub');
  await getButton(page, 'Save').click();

  for (const name of [/^Low Orbit, /, /^Night Ferry, /, /^Riverside Dub, /]) {
    await expect(getButton(page, name)).toBeVisible();
  }
});
