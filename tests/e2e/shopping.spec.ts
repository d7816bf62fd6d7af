import { expect, test, type Locator, type Page } from '@playwright/test';

import { getControl, openPreview, tapButton } from './support/preview';

const MAX_TAP_COUNT = 5;
const TREE_NUT_NAME =
  /almond|brazil nut|cashew|hazelnut|macadamia|pecan|pine nut|pistachio|walnut/i;

/** Counts in the page, so that a tap made by any helper function is included. */
async function startCountingTaps(page: Page): Promise<() => number> {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate("addEventListener('touchstart', () => countTap(), true)");
  return () => tapCount;
}

/** The list is virtualised, so its rows are collected while it scrolls. */
async function readGroceryRows(page: Page, expectedRowCount: number): Promise<string[]> {
  const rows: Locator = page.getByRole('checkbox');
  const labels = new Set<string>();
  await rows.first().hover();
  await expect(async () => {
    const visibleLabels = await rows.evaluateAll((elements) =>
      elements.map((element) => element.getAttribute('aria-label') ?? ''),
    );
    for (const label of visibleLabels) labels.add(label);
    await page.mouse.wheel(0, 400);
    expect(labels.size).toBe(expectedRowCount);
  }).toPass({ intervals: [200] });
  return [...labels];
}

test("from Today to a week's list without tree nuts, for two, in at most 5 taps", async ({
  page,
}) => {
  await openPreview(page, 'day-1');
  await tapButton(page, 'Set food preferences');
  await getControl(page, 'checkbox', /^Tree nuts/).tap();
  await tapButton(page, 'More people');
  await tapButton(page, 'Back');

  const getTapCount = await startCountingTaps(page);
  await tapButton(page, /^Your plan/);
  await tapButton(page, /^Shop for/);
  await expect(page.getByText('For 2 people', { exact: true })).toBeVisible();
  await expect(getControl(page, 'heading', 'Days 1–7')).toBeVisible();
  const addButton = getControl(page, 'button', /^Add \d+ items/);
  const itemCount = Number((await addButton.innerText()).replace(/\D/g, ''));
  await addButton.tap();

  await expect(getControl(page, 'tab', /^Grocery/)).toHaveAttribute('aria-selected', 'true');
  await expect(getControl(page, 'button', 'Undo')).toBeVisible();
  expect(getTapCount()).toBeGreaterThan(0);
  expect(getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  const rows = await readGroceryRows(page, itemCount);
  expect(rows.length).toBeGreaterThan(20);
  expect(rows.filter((row) => TREE_NUT_NAME.test(row))).toEqual([]);
});
