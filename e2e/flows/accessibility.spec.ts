import type { Page } from '@playwright/test';

import { createSample } from '../../dev/sample/createSample';
import { listRouteUrls } from '../../test/routes';
import { findAxeViolations, findSmallControls } from '../accessibility';
import { expect, openApp, storeRows, test } from '../preview';

/** An element that is set without an animation has an old value and a new one. */
const MAX_STILL_STYLE_COUNT = 3;
const ANIMATION_WAIT_MS = 1000;

const sample = createSample({ recordCount: 30, drawCount: 20 }, new Date());

/** Runs `action`, and returns the most transforms and opacities that one element went through. */
async function countStyleChanges(page: Page, action: () => Promise<unknown>) {
  const stylesByElement = await page.evaluateHandle(() => {
    const styles = new Map<Node, Set<string>>();
    new MutationObserver((mutations) => {
      for (const { target } of mutations) {
        const { transform, opacity } = (target as HTMLElement).style;
        styles.set(target, (styles.get(target) ?? new Set<string>()).add(transform + opacity));
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return styles;
  });
  await action();
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  return stylesByElement.evaluate((styles) =>
    Math.max(0, ...[...styles.values()].map(({ size }) => size)),
  );
}

test.use({ reducedMotion: 'reduce' });

test('every route passes axe in both colour schemes and has no small control', async ({ page }) => {
  await openApp(page);
  await storeRows(page, sample);

  for (const url of listRouteUrls(sample.records[0]!.id)) {
    await openApp(page, url);
    await page.getByRole('heading').first().waitFor();
    expect.soft(await findSmallControls(page), url).toEqual([]);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect.soft(await findAxeViolations(page), `${url}, ${colorScheme}`).toEqual([]);
    }
  }
});

test('focus returns to the control that opened a sheet', async ({ page }) => {
  await openApp(page, '/', { sample: 'small' });
  const opener = page.getByRole('button', { name: 'Filters' });
  await opener.click();
  await page.getByRole('textbox', { name: 'From' }).focus();

  await page.getByRole('button', { name: /records match$/ }).click();

  await expect(opener).toBeFocused();
});

test('a draw, a sheet and a skeleton do not animate under reduced motion', async ({ page }) => {
  await openApp(page, '/', { sample: 'small' });
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  const styleCount = await countStyleChanges(page, async () => {
    await pressButton('Draw');
    await pressButton('Filters');
    await expect(page.getByRole('heading', { name: 'Filters' })).toBeInViewport();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.evaluate(() => {
      void sleevepick.stores.collection.database.read(() => new Promise(() => {}));
    });
    await page.getByRole('tab', { name: 'History' }).click();
    await page.getByRole('progressbar').waitFor();
  });

  expect(styleCount).toBeLessThanOrEqual(MAX_STILL_STYLE_COUNT);
});
