import type { ScenarioName } from '@dev/scenarios';
import { expect, type Locator, type Page } from '@playwright/test';

/** The cleanse of the `day-9` scenario then starts on 1 March. */
const PREVIEW_TIME = new Date('2027-03-09T13:00:00Z');

/** Those of a phone with a notch and a home indicator. */
const SAFE_AREA_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

type Name = string | RegExp;

/** Opens `path` on a fresh install, or on `scenario`, and waits for the first screen. */
export async function openPreview(page: Page, scenario?: ScenarioName, path = '/'): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.clock.setSystemTime(PREVIEW_TIME);
  await page.goto(scenario ? `${path}${path.includes('?') ? '&' : '?'}scenario=${scenario}` : path);
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 90_000 });
}

/** A string must match the whole name. */
export function getControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: Name,
): Locator {
  return page.getByRole(role, { name, exact: true });
}

export function tapButton(page: Page, name: Name): Promise<void> {
  return getControl(page, 'button', name).tap();
}

export function tapTab(page: Page, name: string): Promise<void> {
  return getControl(page, 'tab', name).tap();
}

export function fillField(page: Page, name: Name, text: string): Promise<void> {
  return getControl(page, 'textbox', name).fill(text);
}

/** Drags one finger from the centre of `target` by the given offset. */
export async function dragByTouch(
  target: Locator,
  offsetX: number,
  offsetY: number,
): Promise<void> {
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error('target must be visible, but has no bounding box');
  const session = await target.page().context().newCDPSession(target.page());
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step += 1) {
    const x = box.x + box.width / 2 + (offsetX * step) / stepCount;
    const y = box.y + box.height / 2 + (offsetY * step) / stepCount;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
