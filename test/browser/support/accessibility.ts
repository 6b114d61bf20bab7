import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** The inactive screen below an open sheet, whose contrast axe would measure through the backdrop. */
const COVERED_CONTENT_SELECTOR = '#root:has([role=dialog]) [aria-hidden=true]:not([role=dialog] *)';

/** Returns one line for each element with a serious or critical axe violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  // AxeBuilder evaluates `axeSource` twice for each analysis, so a page that has axe receives an empty statement.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // Legacy mode analyses in the page itself instead of opening a second one. The app has no frames.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .exclude(COVERED_CONTENT_SELECTOR)
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) =>
      nodes.map((node) => {
        const element = node.html.replaceAll(/ (class|style)="[^"]*"/g, '').slice(0, 160);
        return `${id}: ${node.any[0]?.message ?? help}: ${element}`;
      }),
    );
}

export async function expectAccessible(page: Page): Promise<void> {
  expect(await findSeriousViolations(page), 'serious accessibility violations').toEqual([]);
}
