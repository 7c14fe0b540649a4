import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../dev/scripts/environment';
import { test as base } from './fixtures';

const FAILING_IMPACTS = ['serious', 'critical'];
const SETTLE_INTERVAL_MS = 150;
const MAX_SETTLE_ATTEMPTS = 10;

/** Screenshots `page` until two pictures match, since transitions are animated from JavaScript. */
async function takeSettledScreenshot(page: Page, filePath: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  let previous = await page.screenshot({ path: filePath });
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const current = await page.screenshot({ path: filePath });
    if (current.equals(previous)) return;
    previous = current;
  }
}

async function listAccessibilityFailures(page: Page): Promise<string[]> {
  // The page has no frames, and the default mode opens a second page for each scan.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export const test = base.extend<{
  /** Writes .output/screenshots/<project>/<name>.png and scans the page for accessibility. */
  capture: (name: string) => Promise<void>;
}>({
  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      const filePath = path.join(OUTPUT_DIRECTORY, 'screenshots', project.name, `${name}.png`);
      await takeSettledScreenshot(page, filePath);
      // A toast that fades during the scan has a low contrast for that moment.
      await expect
        .configure({ soft: true })
        .poll(() => listAccessibilityFailures(page), `accessibility of ${name}`)
        .toEqual([]);
    }),
});
