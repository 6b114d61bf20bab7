import type { Page } from '@playwright/test';

/** Returns one line for each visible text or control that crosses a side of the viewport outside a horizontal list. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.locator('#root :is([dir=auto], [role], input, textarea)').evaluateAll((elements) => {
    function isInHorizontalList(element: Element | null): boolean {
      if (!element) return false;
      return (
        ['auto', 'scroll'].includes(getComputedStyle(element).overflowX) || isInHorizontalList(element.parentElement)
      );
    }
    return elements.flatMap((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isOutside = left < -1 || right > window.innerWidth + 1;
      if (!isOutside || !element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) return [];
      if (isInHorizontalList(element.parentElement)) return [];
      const label = (element.ariaLabel ?? element.textContent).slice(0, 60);
      return [`overflow: "${label}" spans x=${Math.round(left)} to ${Math.round(right)}`];
    });
  });
}
