import { expect, test, type Locator, type Page } from '@playwright/test';

import { dragByTouch, getControl, openPreview } from './support/preview';

function getGraph(page: Page): Locator {
  return getControl(page, 'img', /^Weight graph/);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'day-28', '/progress');
});

test('a horizontal drag moves the read-out to the day under the finger', async ({ page }) => {
  await dragByTouch(getGraph(page), -140, 0);
  await expect(getControl(page, 'group', 'Day 1: 70.6 kg')).toBeVisible();
});

test('a tap moves the read-out to the nearest day', async ({ page }) => {
  await getGraph(page).tap({ position: { x: 48, y: 80 } });
  await expect(getControl(page, 'group', 'Day 2: 70.4 kg')).toBeVisible();
});

test('a vertical drag on the graph scrolls the page and leaves the read-out', async ({ page }) => {
  await dragByTouch(getGraph(page), 0, -200);
  await expect(getControl(page, 'heading', 'Progress')).not.toBeInViewport();
  await expect(getControl(page, 'group', 'Day 28: 67.7 kg')).toBeAttached();
});
