import { expect, test, type Page } from '@playwright/test';

import { getControl, openPreview, tapButton } from './support/preview';
import { waitForStableScreen } from './support/screenState';

const CONTENT_MODULE_TEXT = 'Ajo blanco with grapes';

/** The browser build keeps a dynamically imported module in a script of its own. */
async function loadsContentModule(page: Page, launchApp: () => Promise<unknown>) {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  await launchApp();
  await expect(getControl(page, 'heading', 'Day 1 of 28')).toBeVisible();
  await waitForStableScreen(page);

  const scriptUrls = urls.filter((url) => /\.(js|bundle)\b/.test(url));
  const scripts = await Promise.all(
    scriptUrls.map(async (url) => (await page.request.get(url)).text()),
  );
  return scripts.some((script) => script.includes(CONTENT_MODULE_TEXT));
}

test('only the first launch loads the content modules', async ({ page }) => {
  const isLoadedOnFirstLaunch = await loadsContentModule(page, async () => {
    await openPreview(page);
    await tapButton(page, 'Start cleanse');
  });
  const isLoadedOnLaterLaunch = await loadsContentModule(page, () => page.reload());

  expect([isLoadedOnFirstLaunch, isLoadedOnLaterLaunch]).toEqual([true, false]);
});
