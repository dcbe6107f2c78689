import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '@/theme/layout';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Returns one line for each element that breaks a WCAG 2.2 A or AA rule. */
export async function findAxeViolations(page: Page) {
  // The default mode opens a second page to merge the results of iframes, and the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
}

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

/** Returns the name and size of each visible control that is under `MIN_TARGET_SIZE` either way. */
export async function findSmallControls(page: Page) {
  const controls = await page.evaluate(
    (selector) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((element) => element.checkVisibility())
        .map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
          name: ariaLabel ?? textContent,
          width: offsetWidth,
          height: offsetHeight,
        })),
    CONTROL_SELECTOR,
  );
  return controls.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}
