import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { DISPLAY_VARIANTS } from './support/displayVariants';
import { findHorizontalOverflow, findSmallTouchTargets } from './support/layoutAudit';
import { showScreenState, waitForStableScreen } from './support/screenState';

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
}

// Reaching a state is the slow part, so each is reached once and audited in every variant.
for (const state of SCREEN_STATES) {
  test(`${state.name} is accessible`, async ({ page }) => {
    await showScreenState(page, state);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableScreen(page);
      expect.soft(await findSeriousViolations(page), `axe, ${colorScheme} theme`).toEqual([]);
    }
    const smallTargets = await findSmallTouchTargets(page, { width: 44, height: 44 });
    expect.soft(smallTargets, 'touch targets below 44 px').toEqual([]);

    await page.setViewportSize(DISPLAY_VARIANTS.small.viewport);
    await waitForStableScreen(page);
    expect.soft(await findHorizontalOverflow(page), 'overflow at 320 px').toEqual([]);
  });
}
