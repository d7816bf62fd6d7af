import { expect, test } from '@playwright/test';

import { dragByTouch, fillField, getControl, openPreview, tapButton } from './support/preview';

test('keeps focus in the name field while several items are added', async ({ page }) => {
  await openPreview(page, 'day-1', '/grocery');
  const nameField = getControl(page, 'textbox', 'Add an item');

  await nameField.tap();
  await page.keyboard.type('lemons');
  await page.keyboard.press('Enter');
  await expect(getControl(page, 'checkbox', 'Lemon')).toBeVisible();
  await expect(nameField).toBeFocused();

  await page.keyboard.type('bananas');
  await fillField(page, 'Quantity (optional)', '3');
  await tapButton(page, 'Add to list');
  await expect(page.getByText('Added Banana to Produce')).toBeVisible();
  await expect(nameField).toBeFocused();
  await expect(nameField).toHaveValue('');
});

test('checks an item of a 500-item list without moving its row', async ({ page }) => {
  await openPreview(page, 'ten-years', '/grocery');
  const row = getControl(page, 'checkbox', /^Item 3,/);
  await row.tap({ trial: true });
  const previousBox = await row.boundingBox();

  await row.tap();

  await expect(row).toBeChecked();
  expect(await row.boundingBox()).toEqual(previousBox);
});

test('restores a swiped item, unchecked and closed, on undo', async ({ page }) => {
  await openPreview(page, 'day-9', '/grocery');
  const row = getControl(page, 'checkbox', /^Banana/);
  await row.tap({ trial: true });
  const previousBox = await row.boundingBox();

  await dragByTouch(row, -150, 0);
  await expect(row).toBeHidden();
  await tapButton(page, 'Undo');

  await expect(row).not.toBeChecked();
  await expect.poll(() => row.boundingBox()).toEqual(previousBox);
});
