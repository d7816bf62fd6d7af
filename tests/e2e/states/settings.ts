import type { Page } from '@playwright/test';

import { chooseBackupFile, SAMPLE_BACKUP_PATH } from '../support/files';
import { fillField, tapButton } from '../support/preview';
import type { ScreenState } from '../support/screenState';

const path = '/(today)/settings';

async function raiseWaterGoal(page: Page): Promise<void> {
  for (const glassCount of [9, 10, 11, 12, 13]) {
    await tapButton(page, 'Increase water goal');
    await page.getByText(`${glassCount} glasses`).waitFor();
  }
}

async function pickLateStartDate(page: Page): Promise<void> {
  await tapButton(page, /Start date/);
  await fillField(page, 'Picker value', '2027-04-30');
  await tapButton(page, 'Done');
}

async function exportBackup(page: Page): Promise<void> {
  await tapButton(page, /^Export backup/);
  await page.getByText(/^Last exported/).waitFor();
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', scenario: 'day-9', path },
  { name: 'settings-not-started', scenario: 'not-started', path },
  { name: 'settings-water-caution', scenario: 'planned', path, reach: raiseWaterGoal },
  { name: 'settings-start-date-error', scenario: 'planned', path, reach: pickLateStartDate },
  { name: 'settings-exported', scenario: 'day-9', path, reach: exportBackup },
  {
    name: 'settings-nothing-to-export',
    scenario: 'not-started',
    path,
    async reach(page) {
      await tapButton(page, /^Export spreadsheet/);
      await page.getByText(/^There are no days to export/).waitFor();
    },
  },
  {
    name: 'settings-end',
    scenario: 'day-1',
    path,
    reach: (page) => page.getByText(/^Version/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-abandon',
    scenario: 'day-9',
    path,
    reach: (page) => tapButton(page, /^Abandon cleanse/),
  },
  {
    name: 'settings-about',
    scenario: 'day-1',
    path,
    reach: (page) => tapButton(page, /^About Upbeet/),
  },
  {
    name: 'settings-erase',
    scenario: 'day-9',
    path,
    reach: (page) => tapButton(page, 'Erase all data'),
  },
  {
    name: 'settings-restore',
    scenario: 'day-28',
    path,
    reach: (page) => chooseBackupFile(page, SAMPLE_BACKUP_PATH),
  },
  {
    name: 'settings-restore-refused',
    scenario: 'day-1',
    path,
    reach: (page) => chooseBackupFile(page, 'app.json'),
  },
  { name: 'settings-restore-welcome', reach: (page) => chooseBackupFile(page, SAMPLE_BACKUP_PATH) },
];
