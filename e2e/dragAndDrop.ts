import type { Locator, Page } from '@playwright/test';

const HOLD_DURATION_MS = 700;

async function getCentre(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function holdRecord(page: Page, row: Locator) {
  await row.hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
}

export async function movePointerTo(page: Page, target: Locator) {
  const { x, y } = await getCentre(target);
  await page.mouse.move(x, y, { steps: 12 });
}

/** Brings the file at `path` over `target` as the system does, and returns the drop. */
export async function dragFileOver(page: Page, target: Locator, path: string) {
  const session = await page.context().newCDPSession(page);
  const event = {
    ...(await getCentre(target)),
    data: { items: [], files: [path], dragOperationsMask: 1 },
  };
  await session.send('Input.dispatchDragEvent', { type: 'dragEnter', ...event });
  await session.send('Input.dispatchDragEvent', { type: 'dragOver', ...event });
  return () => session.send('Input.dispatchDragEvent', { type: 'drop', ...event });
}
