import { expect, test, type Page } from '@playwright/test';

import { getControl, openPreview, tapButton, tapTab } from './support/preview';
import {
  countRendersWithin,
  installRenderRecorder,
  startRenderRecording,
} from './support/renderRecorder';
import { waitForStableScreen } from './support/screenState';

/** Mounts every tab, as a hidden one must not render either. */
async function visitEveryTab(page: Page, lastTabName: string) {
  for (const tabName of ['Recipes', 'Grocery', 'Progress', 'Learn', lastTabName]) {
    await tapTab(page, tabName);
    await waitForStableScreen(page);
  }
}

test.beforeEach(async ({ page }) => {
  await installRenderRecorder(page);
  await openPreview(page, 'day-9');
});

test('a water tap renders only the water card', async ({ page }) => {
  await visitEveryTab(page, 'Today');
  const waterCard = page.getByLabel(/^Water: /).locator('..');
  // A browser re-renders the previously tapped control, whose hover state ends.
  await tapButton(page, /^\+1 glass/);
  await waitForStableScreen(page);
  await startRenderRecording(page);

  await tapButton(page, /^\+1 glass/);
  await expect(page.getByLabel(/^Water: 7 of 8/)).toBeVisible();
  await waitForStableScreen(page);

  const cardRenderCount = await countRendersWithin(waterCard);
  expect(cardRenderCount).toBeGreaterThan(0);
  expect(await countRendersWithin(page.locator('body'))).toBe(cardRenderCount);
});

test('a grocery tick renders no other row', async ({ page }) => {
  await visitEveryTab(page, 'Grocery');
  const tickedRow = getControl(page, 'checkbox', /^Banana/);
  const otherRows = getControl(page, 'checkbox', /^(?!Banana)/);
  await startRenderRecording(page);

  await tickedRow.tap();
  await expect(tickedRow).toBeChecked();
  await waitForStableScreen(page);

  expect(await countRendersWithin(tickedRow)).toBeGreaterThan(0);
  expect(await otherRows.count()).toBeGreaterThan(3);
  expect(await countRendersWithin(otherRows)).toBe(0);
});
