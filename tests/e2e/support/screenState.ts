import type { ScenarioName } from '@dev/scenarios';
import type { Page } from '@playwright/test';

import { openPreview } from './preview';

/** One screen, sheet or state. Screenshots, the axe audit and the overflow check cover each. */
export interface ScreenState {
  name: string;
  /** Omit for a fresh install. */
  scenario?: ScenarioName;
  path?: string;
  /** The user's steps from the opened screen to the state. */
  reach?: (page: Page) => Promise<unknown>;
}

/** Longer than any animation; Reanimated's are not visible to `document.getAnimations`. */
const ANIMATION_SETTLE_MS = 500;

export async function waitForStableScreen(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  // An image that is hidden or off screen is never loaded.
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => {
      const { top, bottom } = image.getBoundingClientRect();
      const isOnScreen = bottom > 0 && top < innerHeight;
      return image.complete || !isOnScreen || !image.checkVisibility({ visibilityProperty: true });
    }),
  );
}

/** Waits first, since content that loads above `text` would move it off screen again. */
export async function scrollToText(page: Page, text: string): Promise<void> {
  await waitForStableScreen(page);
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export async function showScreenState(page: Page, state: ScreenState): Promise<void> {
  await openPreview(page, state.scenario, state.path);
  // A screen shows its frame first, and may have no heading until its data has loaded.
  await page.getByRole('heading').first().waitFor();
  await state.reach?.(page);
  await waitForStableScreen(page);
}
