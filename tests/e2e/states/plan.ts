import type { Page } from '@playwright/test';

import { fillField, getControl, tapButton, tapTab } from '../support/preview';
import type { ScreenState } from '../support/screenState';

function openFirstSwapSheet(page: Page): Promise<void> {
  return getControl(page, 'button', /^Swap /)
    .first()
    .tap();
}

async function searchSwapOptions(page: Page, query: string): Promise<void> {
  await openFirstSwapSheet(page);
  await fillField(page, 'Search recipes', query);
}

async function excludeTreeNuts(page: Page): Promise<void> {
  await tapButton(page, 'Food preferences');
  await getControl(page, 'checkbox', /^Tree nuts/).tap();
  await tapButton(page, 'Back');
  await page.getByText('No tree nuts · cooking for 1').waitFor();
}

/** Every breakfast needs a blender or has tree nuts, sesame or pumpkin seeds. */
async function excludeEveryBreakfast(page: Page): Promise<void> {
  await tapButton(page, 'Food preferences');
  for (const name of [/^Tree nuts/, /^Sesame/, /^Blender/]) {
    await getControl(page, 'checkbox', name).tap();
  }
  await tapButton(page, 'Add a food');
  await fillField(page, 'Search ingredients', 'pumpkin');
  await getControl(page, 'checkbox', /^Pumpkin/).tap();
  await tapButton(page, 'Done');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await tapButton(page, 'Back');
  await page.getByText('Nothing fits').first().waitFor();
}

const DAY_10 = { scenario: 'day-9', path: '/(today)/plan-day/10' } as const;
const RECIPE = { scenario: 'day-9', path: '/(recipes)/recipe/sesame-cucumber-noodles' } as const;

export const PLAN_STATES: ScreenState[] = [
  { name: 'plan-current-week', scenario: 'day-9', path: '/(today)/plan' },
  { name: 'plan-not-started', scenario: 'not-started', path: '/(today)/plan' },
  {
    name: 'plan-with-preferences',
    scenario: 'planned',
    path: '/(today)/plan',
    reach: excludeTreeNuts,
  },
  {
    name: 'plan-nothing-fits',
    scenario: 'day-9',
    path: '/(today)/plan',
    reach: excludeEveryBreakfast,
  },
  { name: 'plan-day', ...DAY_10 },
  { name: 'plan-day-past', scenario: 'day-9', path: '/(today)/plan-day/3' },
  {
    name: 'plan-day-nothing-fits',
    scenario: 'day-9',
    path: '/(today)/plan',
    async reach(page) {
      await excludeEveryBreakfast(page);
      await tapButton(page, /^Day 9 · Today/);
    },
  },
  {
    name: 'plan-day-swapped',
    ...DAY_10,
    async reach(page) {
      await searchSwapOptions(page, 'cucumber mint juice');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /^Cucumber/ })
        .first()
        .tap();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  { name: 'plan-swap', ...DAY_10, reach: openFirstSwapSheet },
  { name: 'plan-swap-search', ...DAY_10, reach: (page) => searchSwapOptions(page, 'mango') },
  { name: 'plan-swap-no-match', ...DAY_10, reach: (page) => searchSwapOptions(page, 'toast') },
  { name: 'plan-add-recipe', ...RECIPE, reach: (page) => tapButton(page, 'Add to plan') },
  {
    name: 'plan-add-recipe-conflict',
    ...RECIPE,
    async reach(page) {
      await tapTab(page, 'Today');
      await tapButton(page, 'Set food preferences');
      await getControl(page, 'checkbox', /^Sesame/).tap();
      await tapTab(page, 'Recipes');
      await tapButton(page, 'Add to plan');
    },
  },
];
