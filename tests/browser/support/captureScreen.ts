import AxeBuilder from '@axe-core/playwright';
import {expect, type Page, test} from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_SETTLE_ATTEMPTS = 8;
const MAP_TIMEOUT_MS = 60_000;

/** A violation fails the test at its end, so the later states are still captured. */
export async function expectAccessible(page: Page): Promise<void> {
  // The legacy mode runs in the page itself, where the default opens a second page for each scan.
  const {violations} = await new AxeBuilder({page}).setLegacyMode().withTags(WCAG_TAGS).analyze();
  const descriptions = violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
  expect.soft(descriptions, 'axe violations').toEqual([]);
}

/** Sheets and the map animate from JavaScript, which Playwright cannot fast-forward. */
async function saveSettledScreenshot(page: Page, path: string): Promise<void> {
  let previous = await page.screenshot({path, animations: 'disabled'});
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    const current = await page.screenshot({path, animations: 'disabled'});
    if (current.equals(previous)) {
      return;
    }
    previous = current;
  }
}

/** Writes `screenshots/<variant>/<name>.png`, then runs axe. Wait for the content first. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const loadingMaps = page.locator('[data-map-idle="false"]').filter({visible: true});
  await expect(loadingMaps).toHaveCount(0, {timeout: MAP_TIMEOUT_MS});
  await saveSettledScreenshot(page, `screenshots/${test.info().project.name}/${name}.png`);
  await expectAccessible(page);
}
