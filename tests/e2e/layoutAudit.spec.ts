import { expect, test } from '@playwright/test';

import { findHorizontalOverflow, findSmallTouchTargets } from './support/layoutAudit';
import { getControl, openPreview } from './support/preview';

test('the overflow check reports a control that is wider than the viewport', async ({ page }) => {
  await openPreview(page);
  await getControl(page, 'button', 'Skip').evaluate((button) => (button.style.minWidth = '500px'));

  expect(await findHorizontalOverflow(page)).toEqual(['Skip']);
});

test('the touch target check reports a control that is 43 px high', async ({ page }) => {
  await openPreview(page);
  await getControl(page, 'button', 'Skip').evaluate((button) => {
    button.style.minHeight = '43px';
    button.style.height = '43px';
  });

  expect(await findSmallTouchTargets(page, { width: 44, height: 44 })).toEqual(['Skip']);
});
