import type { Page } from '@playwright/test';

const MINIMUM_TARGET_SIZE = 44;
const CONTROL_SELECTOR = '#root :is([role=button], [role=checkbox], [role=radio], [role=switch], [role=tab])';

/** Returns one line for each visible control that is narrower or lower than a touch target. */
export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements: HTMLElement[], minimumSize) =>
      elements.flatMap((element) => {
        if (element.closest('[aria-hidden=true]') || !element.checkVisibility()) return [];
        const { offsetWidth, offsetHeight, ariaLabel, textContent } = element;
        if (Math.min(offsetWidth, offsetHeight) >= minimumSize) return [];
        return [`touch target: "${(ariaLabel ?? textContent).slice(0, 60)}" is ${offsetWidth} x ${offsetHeight}`];
      }),
    MINIMUM_TARGET_SIZE,
  );
}
