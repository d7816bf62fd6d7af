import { expect, test, type Page } from '@playwright/test';

import { fillField, getControl, openPreview, tapButton } from './support/preview';

async function openCookingMode(page: Page): Promise<void> {
  await openPreview(page, 'day-1', '/(recipes)/recipe/raspberry-buckwheat-porridge');
  await tapButton(page, 'Cooking mode');
  await expect(getControl(page, 'button', 'Next step')).toBeVisible();
}

test('a search from a scrolled list shows the best match at the top', async ({ page }) => {
  await openPreview(page, 'day-1', '/(recipes)/recipes');
  const firstRow = getControl(page, 'button', /^Ajo blanco/);
  await firstRow.hover();
  await page.mouse.wheel(0, 3000);
  await expect(firstRow).not.toBeInViewport();
  await fillField(page, 'Search a dish or an ingredient', 'apple');
  await expect(getControl(page, 'button', /^Apple crumble/)).toBeInViewport();
});

test('cooking mode holds a wake lock until it is closed', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.wakeLock.request = async () => {
      document.body.dataset.wakeLock = 'held';
      const release = () => (document.body.dataset.wakeLock = 'released');
      return { release } as unknown as WakeLockSentinel;
    };
  });
  await openCookingMode(page);
  await expect(page.locator('body')).toHaveAttribute('data-wake-lock', 'held');
  await tapButton(page, 'Close');
  await expect(page.locator('body')).toHaveAttribute('data-wake-lock', 'released');
});

test('a refused wake lock raises no unhandled rejection', async ({ page }) => {
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.addInitScript(() => {
    navigator.wakeLock.request = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await openCookingMode(page);
  await tapButton(page, 'Close');
  await tapButton(page, 'More servings');
  expect(pageErrors).toEqual([]);
});
