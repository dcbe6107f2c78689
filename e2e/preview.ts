import { test as base, expect, type Page } from '@playwright/test';

import type { Sample } from '../dev/sample/createSample';
import type { Scenario } from '../dev/scenario';

export type PreviewParameters = Partial<Scenario> & Record<string, string>;

const SAFE_AREAS = {
  notched: { top: 47, bottom: 34 },
  homeButton: { top: 20, bottom: 0 },
  tablet: { top: 24, bottom: 20 },
};

function getSafeArea({ width, height }: { width: number; height: number }) {
  if (Math.min(width, height) >= 600) return SAFE_AREAS.tablet;
  return height < 700 ? SAFE_AREAS.homeButton : SAFE_AREAS.notched;
}

/** Opens the preview with a device's safe areas, without waiting for the collection to load. */
export async function visitApp(page: Page, path = '/', parameters: PreviewParameters = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: getSafeArea(page.viewportSize()!),
  });
  // Fast Refresh would reload the page in the middle of a test when a file is saved.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  const isRightToLeft = base.info().project.name === 'right-to-left';
  const query = new URLSearchParams({
    panel: 'hidden',
    ...(isRightToLeft && { direction: 'rtl' }),
    ...parameters,
  });
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
}

export async function waitForApp(page: Page) {
  await page.waitForFunction(() => 'sleevepick' in globalThis);
}

export async function openApp(page: Page, path = '/', parameters: PreviewParameters = {}) {
  await visitApp(page, path, parameters);
  await waitForApp(page);
}

export async function storeRows(page: Page, rows: Partial<Sample>) {
  await page.evaluate((value) => sleevepick.storeRows(value), rows);
}

export async function setScenario(page: Page, scenario: Partial<Scenario>) {
  await page.evaluate((value) => sleevepick.scenario.setState(value), scenario);
}

/** Fails a test whose page threw an uncaught error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
