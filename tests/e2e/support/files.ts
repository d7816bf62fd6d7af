import type { Download, Page } from '@playwright/test';

import { tapButton } from './preview';

export const SAMPLE_BACKUP_PATH = 'tests/fixtures/backup-v1.json';

/** Taps "Restore backup", picks `filePath` and waits for the sheet with the result. */
export async function chooseBackupFile(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Restore backup/);
  await (await fileChooser).setFiles(filePath);
  await page.getByRole('heading', { name: /Restore this backup\?|Not restored/ }).waitFor();
}

export async function downloadByButton(page: Page, name: RegExp): Promise<Download> {
  const download = page.waitForEvent('download');
  await tapButton(page, name);
  return download;
}
