import { screen } from '@testing-library/react-native';
import { createSampleBackup, readUserTables } from '@tests/support/backupFixtures';
import { createFakeFileTransfer } from '@tests/support/fakeFileTransfer';
import { renderApp } from '@tests/support/renderApp';
import { openTab, pressButton } from '@tests/support/userActions';

import { countUserRows, replaceUserTables } from '@/database/userTables';

async function openEraseSheet(fileTransfer = createFakeFileTransfer()) {
  const app = await renderApp({
    prepare: (transaction) => replaceUserTables(transaction, createSampleBackup().tables),
    services: { fileTransfer },
  });
  await pressButton('Settings');
  await pressButton('Erase all data');
  return app;
}

test('acceptance check 11: erasing shows Welcome and keeps the recipes', async () => {
  await openEraseSheet();

  await pressButton('Erase everything');

  expect(screen.getByRole('button', { name: 'Start cleanse' })).toBeOnTheScreen();
  await pressButton('Skip');
  await openTab('Recipes');
  expect(screen.getAllByRole('button', { name: /\d+ min/ })).not.toHaveLength(0);
});

test('empties every user table', async () => {
  const { database } = await openEraseSheet();

  await pressButton('Erase everything');

  expect(new Set(Object.values(await countUserRows(database)))).toEqual(new Set([0]));
});

test('relaunches on Welcome with the default water goal', async () => {
  const { relaunch } = await openEraseSheet();
  await pressButton('Erase everything');

  await relaunch();
  await pressButton('Start cleanse');

  expect(screen.getByLabelText(/Water: 0 of 8 glasses/)).toBeOnTheScreen();
});

test('shows no cached entry in a cleanse that starts after erasing', async () => {
  await renderApp({ scenario: 'day-1' });
  await pressButton('+1 glass of water');
  await pressButton('Settings');
  await pressButton('Erase all data');
  await pressButton('Erase everything');

  await pressButton('Start cleanse');

  expect(screen.getByLabelText(/Water: 0 of 8 glasses/)).toBeOnTheScreen();
});

test('offers a backup first, and deletes its cached copy', async () => {
  const fileTransfer = createFakeFileTransfer();
  await openEraseSheet(fileTransfer);
  await pressButton(/^Export a backup first/);
  expect(fileTransfer.cachedFileNames).toEqual(['upbeet-backup-2027-03-09.json']);

  await pressButton('Erase everything');

  expect(fileTransfer.cachedFileNames).toEqual([]);
});

test('says so when the cached files cannot be deleted', async () => {
  const deleteCachedFiles = () => Promise.reject(new Error('injected failure'));
  await openEraseSheet({ ...createFakeFileTransfer(), deleteCachedFiles });

  await pressButton('Erase everything');

  expect(screen.getByText(/Your data is erased, but copies/)).toBeOnTheScreen();
});

test('keeps everything when the sheet is closed', async () => {
  const { database } = await openEraseSheet();

  await pressButton('Close');

  expect(await readUserTables(database)).toEqual(createSampleBackup().tables);
});

test('keeps the sheet open with a message when erasing fails', async () => {
  const { driver } = await openEraseSheet();
  driver.injectFailure((sql) => sql === 'DELETE FROM cleanse');

  await pressButton('Erase everything');

  expect(screen.getByText(/nothing has changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeOnTheScreen();
});
