import type { Page } from '@playwright/test';

import { buildDraw, buildRecord } from '../../test/builders';
import { PORTRAIT_TABLET, SMALL_PHONE, TABLET } from '../devices';
import { openApp, setScenario, storeRows, test } from '../preview';
import { captureScreen } from './capture';

const DAY_MS = 24 * 60 * 60 * 1000;

const record = buildRecord({
  artist: 'Cinder Choir',
  title: 'Embers',
  year: 1969,
  speed: 33,
  genres: ['Soul', 'Jazz'],
  label: 'Meridian',
  catalogNo: 'MRD 1042',
  notes: 'First pressing, from the fair in Leeds. A light scratch on side B, track two.',
  favorite: true,
});

function getDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

async function openRecord(page: Page, fields: Partial<typeof record> = {}, drawCount = 7) {
  const draws = Array.from({ length: drawCount }, (_, index) =>
    buildDraw(record, { drawnAt: getDaysAgo(index * 17.1), undone: index === 1 }),
  );
  await openApp(page, `/record/${record.id}`);
  await storeRows(page, { records: [{ ...record, ...fields }], draws });
}

test('record in the crate', async ({ page }) => {
  await openRecord(page);
  await captureScreen(page, 'record');
  await page.getByRole('button', { name: 'Set aside' }).click();
  await captureScreen(page, 'record-set-aside');
  await page.getByRole('button', { name: 'Until a date' }).click();
  await captureScreen(page, 'record-set-aside-date');
  await page.getByRole('button', { name: /^Set aside until/ }).click();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScreen(page, 'record-excluded');
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'record-scrolled');
  await setScenario(page, { database: 'failReads' });
  await page.getByRole('button', { name: 'Show earlier draws' }).click();
  await captureScreen(page, 'record-draws-failed');
});

test('other states of a record', async ({ page }) => {
  await openRecord(page, { kind: 'wishlist', favorite: false }, 0);
  await captureScreen(page, 'record-wishlist');
  await storeRows(page, { records: [{ ...record, deletedAt: getDaysAgo(3) }] });
  await captureScreen(page, 'record-deleted');
  const draft = buildRecord({ id: record.id, artist: '', title: '', barcode: '075678164125' });
  await storeRows(page, { records: [draft] });
  await captureScreen(page, 'record-draft');
  await storeRows(page, { records: [{ ...record, deletedAt: getDaysAgo(31) }] });
  await captureScreen(page, 'record-not-found');
});

test('menu of a long press', async ({ page }) => {
  await openApp(page, '/crate');
  await storeRows(page, { records: [record] });
  await page.getByRole('button', { name: /^Embers, / }).click({ delay: 900 });
  await captureScreen(page, 'record-menu');
});

for (const list of ['exclusions', 'deleted']) {
  test(list, async ({ page }) => {
    await openApp(page, `/${list}`);
    await captureScreen(page, `${list}-empty`);
    await page.evaluate(() => sleevepick.loadSample({ recordCount: 180, drawCount: 90 }));
    await captureScreen(page, list);
  });
}

test.describe('small phone', () => {
  test.use(SMALL_PHONE);

  test('long names', async ({ page }) => {
    await openRecord(page, {
      title: 'When the Tide Comes Back Around We Will Be Waiting by the Wall '.repeat(3).trim(),
      artist: 'The Northern Harbour Lights Philharmonic Orchestra and Chorus',
    });
    await captureScreen(page, 'record-long-title-small');
    await openApp(page, '/exclusions');
    await page.evaluate(() => sleevepick.loadSample({ recordCount: 180, drawCount: 90 }));
    await captureScreen(page, 'exclusions-small');
  });
});

for (const [name, device] of Object.entries({ landscape: TABLET, portrait: PORTRAIT_TABLET })) {
  test.describe(`${name} tablet`, () => {
    test.use(device);

    for (const list of ['exclusions', 'deleted']) {
      test(list, async ({ page }) => {
        await openApp(page, `/${list}`, { sample: 'small' });
        await page
          .getByRole('button', { name: /, (Until|\d+ days left)/ })
          .first()
          .click();
        await captureScreen(page, `tablet-${list}-${name}`);
      });
    }
  });
}
