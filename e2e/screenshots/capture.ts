import type { Page } from '@playwright/test';

const SETTLE_DELAY_MS = 600;

/** Saves the page as it is now to `screenshots/<name>-light.png` and `-dark.png`. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
  }
}
