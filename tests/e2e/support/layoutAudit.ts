import type { Page } from '@playwright/test';

/** Returns the text of each visible text or control that crosses a side of the viewport. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isInHorizontalScroller(element: Element): boolean {
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        if (overflowX === 'auto' && overflowY === 'hidden') return true;
      }
      return false;
    }

    const viewportWidth = document.documentElement.clientWidth;
    return Array.from(document.querySelectorAll('[dir="auto"], [role], input'))
      .filter((element) => {
        if (element.closest('[aria-hidden="true"]') || isInHorizontalScroller(element))
          return false;
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -0.5 || right > viewportWidth + 0.5);
      })
      .map((element) => element.textContent.slice(0, 60));
  });
}

/** Returns the name of each visible control below `minSize`. A link within text is exempt. */
export function findSmallTouchTargets(
  page: Page,
  minSize: { width: number; height: number },
): Promise<string[]> {
  return page.evaluate((size) => {
    const selector = '[role=button], [role=checkbox], [role=radio], [role=tab], [role=switch]';
    return Array.from(document.querySelectorAll<HTMLElement>(selector))
      .filter((element) => {
        if (element.closest('[aria-hidden="true"]') || element.offsetWidth === 0) return false;
        return element.offsetWidth < size.width || element.offsetHeight < size.height;
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  }, minSize);
}
