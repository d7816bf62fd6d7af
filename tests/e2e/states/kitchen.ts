import type { Page } from '@playwright/test';

import { fillField, getControl, tapButton, tapTab } from '../support/preview';
import { scrollToText, type ScreenState } from '../support/screenState';

const PREFERENCES = { scenario: 'day-9', path: '/(today)/food-preferences' } as const;
const SHOPPING = { scenario: 'day-9', path: '/(today)/shopping' } as const;

function tapCheckbox(page: Page, name: string | RegExp): Promise<void> {
  return getControl(page, 'checkbox', name).tap();
}

async function searchDislikes(page: Page, query: string): Promise<void> {
  await tapButton(page, 'Add a food');
  await fillField(page, 'Search ingredients', query);
}

/** Adds the chosen days, then opens the shopping screen again for the current week. */
async function addAndReturn(page: Page): Promise<void> {
  await tapButton(page, /^Add \d+ items/);
  await getControl(page, 'button', 'Undo').waitFor();
  await tapTab(page, 'Today');
  await tapButton(page, /^Your plan/);
  await tapButton(page, /^Shop for/);
}

function waitForList(page: Page): Promise<void> {
  return getControl(page, 'button', /^Add \d+ items/).waitFor();
}

export const KITCHEN_STATES: ScreenState[] = [
  {
    name: 'preferences-prompt',
    scenario: 'day-1',
    reach: (page) => scrollToText(page, 'Make the plan yours'),
  },
  {
    name: 'preferences-allergens',
    ...PREFERENCES,
    async reach(page) {
      await tapButton(page, 'More people');
      await tapCheckbox(page, /^Tree nuts/);
      await tapCheckbox(page, /^Sesame/);
    },
  },
  { name: 'preferences-dislikes', ...PREFERENCES, reach: (page) => tapButton(page, 'Add a food') },
  { name: 'preferences-search', ...PREFERENCES, reach: (page) => searchDislikes(page, 'onions') },
  { name: 'preferences-no-match', ...PREFERENCES, reach: (page) => searchDislikes(page, 'tofu') },
  {
    name: 'preferences-few-recipes',
    ...PREFERENCES,
    async reach(page) {
      await tapCheckbox(page, /^Tree nuts/);
      await tapButton(page, 'Add a food');
      for (const name of [/^Avocado/, /^Banana/, /^Garlic/]) await tapCheckbox(page, name);
      await tapButton(page, 'Done');
      await tapCheckbox(page, /^Blender/);
      await tapCheckbox(page, /^Food processor/);
    },
  },
  {
    name: 'preparation-tasks',
    scenario: 'day-9',
    async reach(page) {
      await getControl(page, 'checkbox', /^Done: /)
        .first()
        .tap();
      await scrollToText(page, 'Prepare tonight');
    },
  },
  { name: 'shopping-week', ...SHOPPING, reach: waitForList },
  { name: 'shopping-not-started', ...SHOPPING, scenario: 'not-started', reach: waitForList },
  { name: 'shopping-no-days', ...SHOPPING, reach: (page) => tapCheckbox(page, '7 days') },
  {
    name: 'shopping-staples',
    ...SHOPPING,
    async reach(page) {
      await getControl(page, 'checkbox', /^Day 9,/).hover();
      await page.mouse.wheel(0, 20_000);
    },
  },
  {
    name: 'shopping-added',
    ...SHOPPING,
    async reach(page) {
      await tapButton(page, /^Add \d+ items/);
      await getControl(page, 'button', 'Undo').waitFor();
    },
  },
  { name: 'shopping-all-added', ...SHOPPING, reach: addAndReturn },
  {
    name: 'shopping-repeated-day',
    ...SHOPPING,
    async reach(page) {
      await addAndReturn(page);
      await tapCheckbox(page, /^Day 10,/);
    },
  },
  {
    name: 'shopping-changed-days',
    ...SHOPPING,
    async reach(page) {
      await addAndReturn(page);
      await tapButton(page, 'Food preferences');
      await tapButton(page, 'More people');
      await tapButton(page, 'Back');
    },
  },
];
