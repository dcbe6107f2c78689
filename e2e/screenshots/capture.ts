import { expect, test, type Page } from '@playwright/test';

import type { Language } from '@/i18n/languages';

import { findAxeViolations, findSmallControls } from '../accessibility';

const SETTLE_DELAY_MS = 600;

async function forEachColorScheme(page: Page, task: (colorScheme: string) => Promise<unknown>) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await task(colorScheme);
  }
}

/** Returns to the earlier language afterwards, because the specs find controls by English names. */
async function captureLanguages(page: Page, name: string, languages: Language[]) {
  const settings = await page.evaluateHandle(() => sleevepickSettings);
  const earlierLanguage = await settings.evaluate((store) => store.getState().language);
  const setLanguage = (value: Language | null) =>
    settings.evaluate((store, language) => void store.setState({ language }), value);

  for (const language of languages) {
    await setLanguage(language);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}-${language}.png` });
  }
  await setLanguage(earlierLanguage);
}

/**
 * Records the page as it is now. The Playwright project decides how: as
 * `screenshots/<name>-<colour scheme or language>.png`, or as an accessibility check.
 */
export async function captureScreen(page: Page, name: string) {
  switch (test.info().project.name) {
    case 'languages':
      return captureLanguages(page, name, ['de', 'ja', 'hi']);
    case 'right-to-left':
      return captureLanguages(page, name, ['ar']);
    case 'axe':
      expect.soft(await findSmallControls(page), name).toEqual([]);
      return forEachColorScheme(page, async (colorScheme) =>
        expect.soft(await findAxeViolations(page), `${name}-${colorScheme}`).toEqual([]),
      );
    default:
      return forEachColorScheme(page, (colorScheme) =>
        page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` }),
      );
  }
}
