import { expect, test, type Locator } from '@playwright/test';

import {
  dragByTouch,
  fillField,
  getControl,
  openPreview,
  tapButton,
  tapTab,
} from './support/preview';

/** `tap` would scroll to the control, so its position is asserted first. */
async function tapWithoutScrolling(control: Locator) {
  await expect(control).toBeInViewport({ ratio: 1 });
  await control.tap();
}

test('a cleanse is started, logged and reopened with its data', async ({ page }) => {
  await openPreview(page);
  await getControl(page, 'radio', 'kg').tap();
  await fillField(page, 'Starting weight', '70');
  await tapButton(page, 'Start cleanse');
  await tapButton(page, /^\+1 glass/);
  await getControl(page, 'checkbox', /^Log breakfast as eaten/).tap();
  await tapButton(page, 'Add workout');
  await tapButton(page, 'Save workout');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();

  await expect(page.getByText('Day 1 of 28')).toBeVisible();
  await expect(page.getByLabel(/^Water: 1 of 8/)).toBeVisible();
  await expect(page.getByText(/^1 of \d eaten$/)).toBeVisible();
  await expect(page.getByLabel('Workout: 30 min')).toBeVisible();
  await tapTab(page, 'Progress');
  await expect(getControl(page, 'button', /70\.0 kg/)).toBeVisible();
});

test('undo restores a meal that was swiped away', async ({ page }) => {
  await openPreview(page, 'day-9');
  const breakfast = getControl(page, 'button', /Breakfast · 0?7:40/);
  await dragByTouch(breakfast, -150, 0);
  await expect(breakfast).toBeHidden();

  await tapButton(page, 'Undo');

  await expect(breakfast).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openPreview(page, 'day-9');
  await tapButton(page, 'Add workout');

  await dragByTouch(getControl(page, 'heading', 'Log a workout'), 0, 200);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('from Today, without scrolling', () => {
  test.beforeEach(({ page }) => openPreview(page, 'day-1'));

  test('water takes one tap', async ({ page }) => {
    await tapWithoutScrolling(getControl(page, 'button', /^\+1 glass/));

    await expect(page.getByLabel(/^Water: 1 of 8/)).toBeVisible();
  });

  test('the suggested breakfast takes one tap', async ({ page }) => {
    await tapWithoutScrolling(getControl(page, 'checkbox', /^Log breakfast as eaten/));

    await expect(page.getByText(/^1 of \d eaten$/)).toBeVisible();
  });

  test('a workout takes two taps', async ({ page }) => {
    await tapWithoutScrolling(getControl(page, 'button', 'Add workout'));
    await tapWithoutScrolling(getControl(page, 'button', 'Save workout'));

    await expect(page.getByLabel('Workout: 30 min')).toBeVisible();
  });

  test('a weight takes two taps and its digits', async ({ page }) => {
    await tapWithoutScrolling(getControl(page, 'button', 'Log weight'));
    await expect(getControl(page, 'textbox', 'Weight')).toBeFocused();
    await page.keyboard.type('70.4');
    await tapWithoutScrolling(getControl(page, 'button', 'Save weight'));

    await expect(page.getByLabel('Weight: 70.4 kg')).toBeVisible();
  });
});
