import type { Page } from '@playwright/test';

import type { SAMPLE_BARCODES } from '../dev/lookup/sampleReleases';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Scans one of the sample barcodes of the browser's stand-in for the camera. */
export async function scanSample(page: Page, name: keyof typeof SAMPLE_BARCODES) {
  await getButton(page, 'Scan a sample').click();
  await getButton(page, new RegExp(`^${name},`)).click();
}

export async function submitDiscogsToken(page: Page, token: string) {
  await page.getByLabel('Personal token').fill(token);
  await getButton(page, 'Connect Discogs').click();
}
