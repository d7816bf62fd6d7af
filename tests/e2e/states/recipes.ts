import type { Page } from '@playwright/test';

import { fillField, getControl, tapButton } from '../support/preview';
import type { ScreenState } from '../support/screenState';

const LIST_PATH = '/(recipes)/recipes';
const SEARCH_LABEL = 'Search a dish or an ingredient';

function getRecipePath(recipeId: string): string {
  return `/(recipes)/recipe/${recipeId}`;
}

const PORRIDGE_PATH = getRecipePath('raspberry-buckwheat-porridge');
const COOKING_PATH = '/cooking/raspberry-buckwheat-porridge?servings=2';

function toggleFavouritesFilter(page: Page): Promise<void> {
  return getControl(page, 'checkbox', 'Favourites only').tap();
}

async function addTwoFavourites(page: Page): Promise<void> {
  await getControl(page, 'checkbox', /^Favourite: Ajo blanco/).tap();
  await getControl(page, 'checkbox', /^Favourite: Apple pie shake/).tap();
}

async function advanceSteps(page: Page, stepCount: number): Promise<void> {
  for (let tapCount = 0; tapCount < stepCount; tapCount += 1) await tapButton(page, 'Next step');
}

function scrollToHeading(page: Page, name: string): Promise<void> {
  return getControl(page, 'heading', name).evaluate((heading) =>
    heading.scrollIntoView({ block: 'center' }),
  );
}

async function excludeTreeNuts(page: Page): Promise<void> {
  await tapButton(page, 'Food preferences');
  await getControl(page, 'checkbox', /^Tree nuts/).tap();
  await tapButton(page, 'Back');
  await getControl(page, 'button', 'Show hidden recipes').waitFor();
}

async function showConflictingRecipes(page: Page): Promise<void> {
  await excludeTreeNuts(page);
  await tapButton(page, 'Show hidden recipes');
}

export const RECIPE_STATES: ScreenState[] = [
  { name: 'recipes-list', scenario: 'day-1', path: LIST_PATH, reach: addTwoFavourites },
  {
    name: 'recipes-search',
    scenario: 'day-1',
    path: LIST_PATH,
    reach: (page) => fillField(page, SEARCH_LABEL, 'coconut'),
  },
  {
    name: 'recipes-no-match',
    scenario: 'day-1',
    path: LIST_PATH,
    reach: (page) => fillField(page, SEARCH_LABEL, 'zzz'),
  },
  {
    name: 'recipes-no-favourites',
    scenario: 'day-1',
    path: LIST_PATH,
    reach: toggleFavouritesFilter,
  },
  {
    name: 'recipes-favourites',
    scenario: 'day-1',
    path: LIST_PATH,
    async reach(page) {
      await addTwoFavourites(page);
      await toggleFavouritesFilter(page);
    },
  },
  { name: 'recipes-hidden', scenario: 'day-1', path: LIST_PATH, reach: excludeTreeNuts },
  {
    name: 'recipes-conflicting',
    scenario: 'day-1',
    path: LIST_PATH,
    reach: showConflictingRecipes,
  },
  {
    name: 'recipe-conflict',
    scenario: 'day-1',
    path: LIST_PATH,
    async reach(page) {
      await showConflictingRecipes(page);
      await tapButton(page, /^Ajo blanco/);
    },
  },
  { name: 'recipe-detail', scenario: 'day-1', path: PORRIDGE_PATH },
  {
    name: 'recipe-method',
    scenario: 'day-1',
    path: PORRIDGE_PATH,
    reach: (page) => scrollToHeading(page, 'Method'),
  },
  {
    name: 'recipe-longest-title',
    scenario: 'day-1',
    path: getRecipePath('thai-coconut-and-lemongrass-soup'),
  },
  {
    name: 'recipe-safety-notes',
    scenario: 'day-1',
    path: getRecipePath('grapefruit-rosemary-juice'),
    reach: (page) => scrollToHeading(page, 'Take care'),
  },
  {
    name: 'recipe-added-to-groceries',
    scenario: 'day-1',
    path: PORRIDGE_PATH,
    reach: (page) => tapButton(page, 'Add to grocery list'),
  },
  {
    name: 'recipe-meal-sheet',
    scenario: 'day-1',
    path: PORRIDGE_PATH,
    reach: (page) => tapButton(page, 'Log as meal'),
  },
  {
    name: 'recipe-log-without-cleanse',
    scenario: 'not-started',
    path: PORRIDGE_PATH,
    reach: (page) => tapButton(page, 'Log as meal'),
  },
  {
    name: 'recipe-log-before-start',
    scenario: 'planned',
    path: PORRIDGE_PATH,
    reach: (page) => tapButton(page, 'Log as meal'),
  },
  { name: 'recipe-not-found', scenario: 'day-1', path: getRecipePath('unknown') },
  {
    name: 'fruit-facts-loaded',
    scenario: 'day-1',
    path: PORRIDGE_PATH,
    reach: (page) => tapButton(page, 'Nutrition: banana'),
  },
  {
    name: 'fruit-facts-corrected',
    scenario: 'day-1',
    path: getRecipePath('swedish-blueberry-soup'),
    reach: (page) => tapButton(page, 'Nutrition: blueberry'),
  },
  {
    name: 'fruit-facts-unavailable',
    scenario: 'offline',
    path: PORRIDGE_PATH,
    reach: (page) => tapButton(page, 'Nutrition: banana'),
  },
  {
    name: 'fruit-facts-stale',
    scenario: 'offline',
    path: getRecipePath('mango-chia-pudding'),
    reach: (page) => tapButton(page, 'Nutrition: mango'),
  },
  {
    name: 'fruit-facts-loading',
    scenario: 'slow-network',
    path: PORRIDGE_PATH,
    reach: (page) => tapButton(page, 'Nutrition: banana'),
  },
  { name: 'cooking-preparation', scenario: 'day-1', path: COOKING_PATH },
  {
    name: 'cooking-step',
    scenario: 'day-1',
    path: COOKING_PATH,
    reach: (page) => advanceSteps(page, 2),
  },
  {
    name: 'cooking-last-step',
    scenario: 'day-1',
    path: COOKING_PATH,
    reach: (page) => advanceSteps(page, 3),
  },
];
