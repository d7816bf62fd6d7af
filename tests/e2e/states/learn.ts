import type { Page } from '@playwright/test';

import { tapButton } from '../support/preview';
import { scrollToText, waitForStableScreen, type ScreenState } from '../support/screenState';

const LEARN_INDEX = { scenario: 'day-1', path: '/learn' } as const;

async function tapButtons(page: Page, buttonNames: RegExp[]): Promise<void> {
  for (const buttonName of buttonNames) {
    await waitForStableScreen(page);
    await tapButton(page, buttonName);
  }
}

/** Taps each button in turn, starting from the index. */
function createLearnState(name: string, ...buttonNames: RegExp[]): ScreenState {
  return { name, ...LEARN_INDEX, reach: (page) => tapButtons(page, buttonNames) };
}

export const LEARN_STATES: ScreenState[] = [
  { name: 'learn-index', ...LEARN_INDEX },
  createLearnState('learn-essential', /^Essential info/),
  createLearnState('learn-living', /^Healthy living tips/),
  createLearnState('learn-detox', /^Detox tips/),
  createLearnState('learn-nutrients', /^Essential nutrients/),
  createLearnState('learn-equipment', /^Recommended equipment/),
  createLearnState('learn-article', /^Essential info/, /^What this cleanse is/),
  createLearnState('learn-article-nutrient', /^Essential nutrients/, /^Calcium/),
  {
    name: 'learn-article-end',
    ...LEARN_INDEX,
    async reach(page) {
      await tapButtons(page, [/^Essential nutrients/, /^Calcium/]);
      await scrollToText(page, 'Sources');
    },
  },
  { name: 'learn-article-unknown', scenario: 'day-1', path: '/(today)/article/unknown' },
];
