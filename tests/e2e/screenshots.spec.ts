import { test } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { DISPLAY_VARIANTS, emulateFontScale, type DisplayVariant } from './support/displayVariants';
import { showScreenState } from './support/screenState';

for (const [variantName, variant] of Object.entries<DisplayVariant>(DISPLAY_VARIANTS)) {
  test.describe(`@${variantName}`, () => {
    test.use({ colorScheme: variant.colorScheme, viewport: variant.viewport });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        if (variant.fontScale) await emulateFontScale(page, variant.fontScale);
        await showScreenState(page, state);
        await page.screenshot({ path: `dist/screenshots/${variantName}/${state.name}.png` });
      });
    }
  });
}
