import type { Page } from '@playwright/test';

import { getControl, tapButton } from '../support/preview';
import type { ScreenState } from '../support/screenState';

const PATH = '/(today)/reminders';

async function enableReminder(page: Page, name: RegExp): Promise<void> {
  await getControl(page, 'switch', name).tap();
}

export const REMINDER_STATES: ScreenState[] = [
  { name: 'reminders-off', scenario: 'day-9', path: PATH },
  {
    name: 'reminders-on',
    scenario: 'day-9',
    path: PATH,
    async reach(page) {
      await enableReminder(page, /^Morning guideline/);
      await enableReminder(page, /^Water/);
    },
  },
  {
    name: 'reminders-time-picker',
    scenario: 'day-9',
    path: PATH,
    reach: (page) => tapButton(page, /Water time$/),
  },
  { name: 'reminders-no-cleanse', scenario: 'not-started', path: PATH },
  {
    name: 'reminders-denied',
    scenario: 'notifications-denied',
    path: PATH,
    reach: (page) => enableReminder(page, /^Water/),
  },
];
