import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { chooseBackupFile, downloadByButton, SAMPLE_BACKUP_PATH } from './support/files';
import { getControl, openPreview, tapButton } from './support/preview';

test('restores a downloaded backup from Welcome after erasing', async ({ page }) => {
  await openPreview(page, 'day-1');
  await tapButton(page, '+1 glass of water');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Erase all data');
  const download = await downloadByButton(page, /^Export a backup first/);
  await tapButton(page, 'Erase everything');
  await expect(getControl(page, 'button', 'Start cleanse')).toBeVisible();

  await chooseBackupFile(page, await download.path());
  await tapButton(page, 'Restore');

  await expect(page.getByText('Day 1 of 28')).toBeVisible();
  await expect(page.getByLabel('Water: 1 of 8 glasses')).toBeVisible();
});

test('opens Today on the restored cleanse after a restore from Settings', async ({ page }) => {
  await openPreview(page, 'day-9');
  await tapButton(page, 'Settings');

  await chooseBackupFile(page, SAMPLE_BACKUP_PATH);
  await tapButton(page, 'Replace and restore');

  await expect(page.getByText('Day 6 of 28')).toBeVisible();
  await expect(page.getByText('Backup restored')).toBeVisible();
});

test('downloads a UTF-8 CSV file with a header and one row per day', async ({ page }) => {
  await openPreview(page, 'day-9');
  await tapButton(page, 'Settings');

  const download = await downloadByButton(page, /^Export spreadsheet/);

  const text = await readFile(await download.path(), 'utf8');
  expect(text).toMatch(/^\uFEFFDate,Cleanse day,/);
  expect(text.split('\r\n')).toHaveLength(10);
});
