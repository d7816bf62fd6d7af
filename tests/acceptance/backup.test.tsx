import type { ScenarioName } from '@dev/scenarios';
import { screen } from '@testing-library/react-native';
import { editSampleRow, readUserTables, SAMPLE_BACKUP_TEXT } from '@tests/support/backupFixtures';
import { createFakeFileTransfer } from '@tests/support/fakeFileTransfer';
import { renderApp } from '@tests/support/renderApp';
import { openTab, pressButton } from '@tests/support/userActions';

import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup';

const rejectWithFailure = () => Promise.reject(new Error('injected failure'));

async function openSettings(scenario: ScenarioName, fileTransfer = createFakeFileTransfer()) {
  const app = await renderApp({ scenario, services: { fileTransfer } });
  await pressButton('Settings');
  return { ...app, fileTransfer };
}

async function pickBackupInSettings(text: string, scenario: ScenarioName = 'day-1') {
  const app = await openSettings(scenario);
  const previousTables = await readUserTables(app.database);
  app.fileTransfer.setPickedText(text);
  await pressButton(/^Restore backup/);
  return { ...app, previousTables };
}

describe('export', () => {
  test('shows when the last backup was exported', async () => {
    await openSettings('day-1');

    await pressButton('Export backup, No backup yet');

    expect(screen.getByText('Last exported 9 Mar 2027 at 13:00')).toBeOnTheScreen();
  });

  test('records no backup when sharing fails', async () => {
    await openSettings('day-1', { ...createFakeFileTransfer(), shareFile: rejectWithFailure });

    await pressButton(/^Export backup/);

    expect(screen.getByText(/The file could not be exported/)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('shares a CSV file', async () => {
    const { fileTransfer } = await openSettings('day-1');

    await pressButton(/^Export spreadsheet/);

    expect(fileTransfer.sharedFiles).toMatchObject([
      { name: 'upbeet-log-2027-03-09.csv', mimeType: 'text/csv' },
    ]);
  });

  test('explains that there is nothing for a CSV file', async () => {
    await openSettings('not-started');

    await pressButton(/^Export spreadsheet/);

    expect(screen.getByText(/There are no days to export yet/)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('opens Today on the restored cleanse from Welcome', async () => {
    const fileTransfer = createFakeFileTransfer();
    fileTransfer.setPickedText(SAMPLE_BACKUP_TEXT);
    await renderApp({ services: { fileTransfer } });

    await pressButton('Restore backup');
    await pressButton('Restore');

    expect(screen.getByText('Day 6 of 28')).toBeOnTheScreen();
  });

  test('shows what the file holds and what it replaces', async () => {
    await pickBackupInSettings(SAMPLE_BACKUP_TEXT);

    expect(screen.getByLabelText('Cleanses: 1 on this phone, 2 in the backup')).toBeOnTheScreen();
  });

  test('changes nothing until it is confirmed', async () => {
    const { database, previousTables } = await pickBackupInSettings(SAMPLE_BACKUP_TEXT);

    await pressButton('Close');

    expect(await readUserTables(database)).toEqual(previousTables);
  });

  test('opens Today with the restored settings from Settings', async () => {
    await pickBackupInSettings(SAMPLE_BACKUP_TEXT);

    await pressButton('Replace and restore');

    expect(screen.getByLabelText(/Water: 0 of 10 glasses/)).toBeOnTheScreen();
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  test('closes a screen of a replaced cleanse in another tab', async () => {
    const fileTransfer = createFakeFileTransfer();
    fileTransfer.setPickedText(SAMPLE_BACKUP_TEXT);
    const initialUrl = '/(progress)/day/scenario-1/1';
    await renderApp({ scenario: 'day-9', initialUrl, services: { fileTransfer } });
    expect(screen.getByText('Day 1 of 28')).toBeOnTheScreen();
    await openTab('Today');
    await pressButton('Settings');

    await pressButton(/^Restore backup/);
    await pressButton('Replace and restore');
    await openTab('Progress');

    expect(screen.getByRole('heading', { name: 'Progress' })).toBeOnTheScreen();
  });

  test('keeps the sheet open with a message when the write fails', async () => {
    const { driver } = await pickBackupInSettings(SAMPLE_BACKUP_TEXT);
    driver.injectFailure((sql) => sql.startsWith('INSERT INTO weight_entry'));

    await pressButton('Replace and restore');

    expect(screen.getByText(/nothing has changed/)).toBeOnTheScreen();
    expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  });

  test('shows nothing when the picker is cancelled', async () => {
    await openSettings('day-1');

    await pressButton(/^Restore backup/);

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});

describe('refusal', () => {
  test.each([
    ['an empty', '', /This file is empty/],
    ['a truncated', SAMPLE_BACKUP_TEXT.slice(0, 900), /cut short or damaged/],
    ['an unrelated', '{"name":"upbeet"}', /not an Upbeet backup/],
    ['a newer', '{"format":"upbeet-backup","version":2}', /made by a newer version/],
    ['an oversized', ' '.repeat(MAX_BACKUP_BYTE_COUNT + 1), /over 20 MB/],
    [
      'an inconsistent',
      editSampleRow('meal_entry', { cleanse_id: 'absent' }),
      /Entry 1 of this backup’s meals belongs to a cleanse that is not in the file/,
    ],
  ])('gives the cause for %s file and changes nothing', async (_name, text, expectedMessage) => {
    const { database, previousTables } = await pickBackupInSettings(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readUserTables(database)).toEqual(previousTables);
  });

  test('gives the cause for a file that cannot be read', async () => {
    await openSettings('day-1', { ...createFakeFileTransfer(), pickTextFile: rejectWithFailure });

    await pressButton(/^Restore backup/);

    expect(screen.getByText(/This file could not be opened/)).toBeOnTheScreen();
  });

  test('accepts another file afterwards', async () => {
    const { fileTransfer } = await pickBackupInSettings('');
    fileTransfer.setPickedText(SAMPLE_BACKUP_TEXT);

    await pressButton('Choose another file');

    expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  });
});
