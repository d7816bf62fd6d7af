import type { Page } from '@playwright/test';

export interface DisplayVariant {
  colorScheme: 'dark' | 'light';
  viewport: { width: number; height: number };
  fontScale?: number;
}

const PHONE = { width: 390, height: 844 };

export const DISPLAY_VARIANTS = {
  dark: { colorScheme: 'dark', viewport: PHONE },
  light: { colorScheme: 'light', viewport: PHONE },
  small: { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  tablet: { colorScheme: 'light', viewport: { width: 820, height: 1180 } },
  /** Tall enough to show most scrolling screens whole. */
  tall: { colorScheme: 'dark', viewport: { width: 390, height: 1700 } },
  /** The height that remains above a phone's keyboard. */
  keyboard: { colorScheme: 'light', viewport: { width: 390, height: 508 } },
  'large-text': { colorScheme: 'dark', viewport: PHONE, fontScale: 2 },
} satisfies Record<string, DisplayVariant>;

/**
 * A browser has no system font scale, and React Native Web reports a constant 1. This scales each
 * text as a phone would, up to its `maxFontSizeMultiplier`, and rewrites the reported scale.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route(/\.(bundle|js)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale: ?1\b/g, `fontScale:${fontScale}`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript((scale) => {
    const scaledElements = new WeakSet<Element>();

    function getMaxScale(element: Element): number {
      interface Fiber {
        memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean };
        return?: Fiber;
      }
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber = entry?.[1] as Fiber | undefined; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return scale;
    }

    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>(
        '[dir="auto"], input, textarea',
      )) {
        if (scaledElements.has(element)) continue;
        scaledElements.add(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        const factor = Math.min(scale, getMaxScale(element));
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
