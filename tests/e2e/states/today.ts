import type { Page } from '@playwright/test';

import { dragByTouch, fillField, getControl, tapButton, tapTab } from '../support/preview';
import type { ScreenState } from '../support/screenState';

const LONGEST_MEAL_TEXT =
  'Leftover rainbow salad with extra avocado, sunflower seeds and a lime dressing!!';

async function typeMeal(page: Page, text: string): Promise<void> {
  await tapButton(page, 'Log something else');
  await fillField(page, 'Search recipes or type your own', text);
}

function waitForWriteError(page: Page): Promise<void> {
  return page
    .getByText(/^That could not be saved/)
    .first()
    .waitFor();
}

export const TODAY_STATES: ScreenState[] = [
  { name: 'welcome' },
  {
    name: 'welcome-invalid-weight',
    async reach(page) {
      await fillField(page, 'Starting weight', '7');
      await tapButton(page, 'Start cleanse');
    },
  },
  { name: 'welcome-suitability', reach: (page) => tapButton(page, 'Is it right for me?') },
  { name: 'welcome-date-picker', reach: (page) => tapButton(page, /Start date/) },
  { name: 'today-not-started', scenario: 'not-started' },
  {
    name: 'today-start-sheet',
    scenario: 'not-started',
    reach: (page) => tapButton(page, 'Choose a start date'),
  },
  { name: 'today-countdown', scenario: 'planned' },
  { name: 'today-eve-of-start', scenario: 'eve-of-start' },
  { name: 'today-day-1', scenario: 'day-1' },
  { name: 'today-day-9', scenario: 'day-9' },
  { name: 'today-day-28', scenario: 'day-28' },
  { name: 'today-past-day', scenario: 'day-9', reach: (page) => tapButton(page, 'Previous day') },
  { name: 'today-completed', scenario: 'completed' },
  { name: 'today-abandoned', scenario: 'abandoned' },
  {
    name: 'today-water-caution',
    scenario: 'day-9',
    async reach(page) {
      for (let tapCount = 0; tapCount < 8; tapCount += 1) await tapButton(page, /^\+1 glass/);
    },
  },
  {
    name: 'today-longest-meal',
    scenario: 'day-1',
    async reach(page) {
      await typeMeal(page, LONGEST_MEAL_TEXT);
      await tapButton(page, 'Save meal');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'today-undo',
    scenario: 'day-9',
    async reach(page) {
      await dragByTouch(getControl(page, 'button', /Breakfast · 0?7:40/), -150, 0);
      await getControl(page, 'button', 'Undo').waitFor();
    },
  },
  { name: 'today-guideline', scenario: 'day-9', path: '/(today)/guideline/9' },
  { name: 'today-not-found', scenario: 'day-9', path: '/(today)/guideline/99' },
  { name: 'sheet-meal', scenario: 'day-9', reach: (page) => tapButton(page, 'Log something else') },
  { name: 'sheet-meal-search', scenario: 'day-9', reach: (page) => typeMeal(page, 'mango') },
  {
    name: 'sheet-meal-invalid',
    scenario: 'day-9',
    async reach(page) {
      await typeMeal(page, '   ');
      await tapButton(page, 'Save meal');
    },
  },
  {
    name: 'sheet-meal-edit',
    scenario: 'day-9',
    reach: (page) => tapButton(page, /Breakfast · 0?7:40/),
  },
  {
    name: 'sheet-discard',
    scenario: 'day-9',
    async reach(page) {
      await typeMeal(page, 'An apple');
      await tapButton(page, 'Close');
    },
  },
  { name: 'sheet-workout', scenario: 'day-9', reach: (page) => tapButton(page, 'Add workout') },
  { name: 'sheet-weight', scenario: 'day-9', reach: (page) => tapButton(page, 'Log weight') },
  {
    name: 'sheet-weight-invalid',
    scenario: 'day-9',
    async reach(page) {
      await tapButton(page, 'Log weight');
      await fillField(page, 'Weight', '700');
      await tapButton(page, 'Save weight');
    },
  },
  {
    name: 'sheet-weight-replace',
    scenario: 'day-9',
    async reach(page) {
      await tapButton(page, 'Log weight');
      await fillField(page, 'Weight', '69,2');
      await tapButton(page, 'Save weight');
    },
  },
  { name: 'error-launch', scenario: 'launch-failure' },
  {
    name: 'error-read',
    scenario: 'read-failure',
    async reach(page) {
      await tapTab(page, 'Recipes');
      await getControl(page, 'button', 'Try again').waitFor();
    },
  },
  {
    name: 'error-write-snackbar',
    scenario: 'write-failure',
    async reach(page) {
      await tapButton(page, /^\+1 glass/);
      await waitForWriteError(page);
    },
  },
  {
    name: 'error-write-sheet',
    scenario: 'write-failure',
    async reach(page) {
      await tapButton(page, 'Add workout');
      await tapButton(page, 'Save workout');
      await waitForWriteError(page);
    },
  },
];
