import { expect, test } from '@playwright/test';

import { getControl, openPreview, tapButton } from './support/preview';

test('"Your plan" opens scrolled to the current day', async ({ page }) => {
  await openPreview(page, 'day-28', '/(today)/plan');
  await expect(getControl(page, 'button', /^Day 28 · Today/)).toBeInViewport({ ratio: 1 });
});

test('a swap from the ranked alternatives shows on the plan', async ({ page }) => {
  await openPreview(page, 'day-9', '/(today)/plan');
  await tapButton(page, /^Day 10 · /);
  await getControl(page, 'button', /^Swap /)
    .first()
    .tap();
  const option = page
    .getByRole('dialog')
    .getByRole('button', { name: / g protein$/ })
    .first();
  const [title] = String(await option.getAttribute('aria-label')).split(',');
  await option.tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await tapButton(page, 'Back');
  await expect(getControl(page, 'button', /^Day 10 · /)).toContainText(String(title));
});
