import type { Page } from '@playwright/test';

import { dragByTouch, fillField, getControl, tapButton } from '../support/preview';
import { scrollToText, type ScreenState } from '../support/screenState';

const LONGEST_NOTE = 'Slept badly, but felt much better after lunch. '.repeat(11).slice(0, 500);

async function addWeight(page: Page): Promise<void> {
  await tapButton(page, 'Add weight');
  await fillField(page, 'Weight', '70');
  await fillField(page, 'Note (optional)', LONGEST_NOTE);
  await tapButton(page, 'Save weight');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

function selectOption(page: Page, name: string): Promise<void> {
  return getControl(page, 'radio', name).tap();
}

function openSummary(page: Page): Promise<void> {
  return tapButton(page, /^View summary/);
}

async function openCheckInSheet(page: Page): Promise<void> {
  await selectOption(page, 'Very low');
  await tapButton(page, 'Add a note');
}

const path = '/progress';

export const PROGRESS_STATES: ScreenState[] = [
  { name: 'progress-day-9', scenario: 'day-9', path },
  { name: 'progress-bars', scenario: 'day-28', path, reach: (page) => scrollToText(page, 'Water') },
  { name: 'progress-no-cleanse', scenario: 'not-started', path },
  { name: 'progress-planned', scenario: 'planned', path },
  { name: 'progress-one-entry', scenario: 'day-1', path, reach: addWeight },
  {
    name: 'progress-read-out',
    scenario: 'day-28',
    path,
    async reach(page) {
      await selectOption(page, 'lb');
      await dragByTouch(getControl(page, 'img', /^Weight graph/), 40, 0);
    },
  },
  {
    name: 'progress-ten-years-all-time',
    scenario: 'ten-years',
    path,
    reach: (page) => selectOption(page, 'All time'),
  },
  {
    name: 'progress-ten-years-picker',
    scenario: 'ten-years',
    path,
    reach: (page) => tapButton(page, /choose a cleanse$/),
  },
  {
    name: 'progress-weigh-ins',
    scenario: 'day-28',
    path,
    reach: (page) => tapButton(page, /^Show all/),
  },
  {
    name: 'progress-add-weight',
    scenario: 'day-9',
    path,
    reach: (page) => tapButton(page, 'Add weight'),
  },
  {
    name: 'progress-weigh-in-deleted',
    scenario: 'day-9',
    path,
    reach: (page) => dragByTouch(getControl(page, 'button', /^Today · Day 9/), -150, 0),
  },
  {
    name: 'progress-nothing-logged',
    scenario: 'day-1',
    path,
    reach: (page) => scrollToText(page, 'Workouts'),
  },
  { name: 'progress-weigh-ins-empty', scenario: 'not-started', path: '/(progress)/weigh-ins' },
  { name: 'summary-completed', scenario: 'completed', reach: openSummary },
  { name: 'summary-abandoned', scenario: 'abandoned', path, reach: openSummary },
  { name: 'summary-day-1', scenario: 'day-1', path, reach: openSummary },
  {
    name: 'summary-no-check-ins',
    scenario: 'day-1',
    path,
    async reach(page) {
      await openSummary(page);
      await scrollToText(page, 'Check-ins');
    },
  },
  {
    name: 'summary-ten-years-comparison',
    scenario: 'ten-years',
    path,
    async reach(page) {
      await openSummary(page);
      await scrollToText(page, 'Weight change');
    },
  },
  {
    name: 'check-in-empty',
    scenario: 'day-9',
    reach: (page) => scrollToText(page, 'How is your energy?'),
  },
  {
    name: 'check-in-lowest-with-note',
    scenario: 'day-9',
    async reach(page) {
      await openCheckInSheet(page);
      await fillField(page, 'Note (optional)', LONGEST_NOTE);
      await tapButton(page, 'Save check-in');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await scrollToText(page, 'When to stop and seek care');
    },
  },
  { name: 'check-in-sheet', scenario: 'day-9', reach: openCheckInSheet },
  {
    name: 'check-in-sheet-invalid',
    scenario: 'day-9',
    async reach(page) {
      await openCheckInSheet(page);
      await fillField(page, 'Note (optional)', `${LONGEST_NOTE}!!`);
      await tapButton(page, 'Save check-in');
    },
  },
];
