import { expect, test, type Page } from '@playwright/test';

import { getControl, openPreview, tapButton } from './support/preview';
import { waitForStableScreen } from './support/screenState';

const CONTENT_MODULE_TEXT = 'Ajo blanco with grapes';

/** The browser build keeps a dynamically imported module in a script of its own. */
function hasLoadedContentModule(page: Page) {
  return page.evaluate(async (moduleText) => {
    const urls = Array.from(document.scripts, ({ src }) => src);
    const responses = await Promise.all(
      urls.filter((url) => url.endsWith('.js')).map((url) => fetch(url)),
    );
    const scripts = await Promise.all(responses.map((response) => response.text()));
    return scripts.some((script) => script.includes(moduleText));
  }, CONTENT_MODULE_TEXT);
}

test('only the first launch loads the content modules', async ({ page }) => {
  await openPreview(page);
  await tapButton(page, 'Start cleanse');
  await expect(getControl(page, 'heading', 'Day 1 of 28')).toBeVisible();
  expect(await hasLoadedContentModule(page)).toBe(true);

  await page.reload();
  await expect(getControl(page, 'heading', 'Day 1 of 28')).toBeVisible();
  await waitForStableScreen(page);

  expect(await hasLoadedContentModule(page)).toBe(false);
});
