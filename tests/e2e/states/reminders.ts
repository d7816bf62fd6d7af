import type { Page } from '@playwright/test';

import { getControl, tapButton } from '../support/preview';
import type { ScreenState } from '../support/screenState';

async function enableReminder(page: Page, name: RegExp): Promise<void> {
  await getControl(page, 'switch', name).tap();
}

export const REMINDER_STATES: ScreenState[] = [
  { name: 'reminders-off', scenario: 'day-9', path: '/reminders' },
  {
    name: 'reminders-on',
    scenario: 'day-9',
    path: '/reminders',
    async reach(page) {
      await enableReminder(page, /^Morning guideline/);
      await enableReminder(page, /^Water/);
    },
  },
  {
    name: 'reminders-time-picker',
    scenario: 'day-9',
    path: '/reminders',
    reach: (page) => tapButton(page, /Water time$/),
  },
  { name: 'reminders-no-cleanse', scenario: 'not-started', path: '/reminders' },
];
