import { loadScenario } from '@dev/scenarios';
import {
  createSampleBackup,
  editSampleRow,
  readUserTables,
  restoreBackupText,
  SAMPLE_BACKUP_TEXT,
} from '@tests/support/backupFixtures';
import {
  createSeededDriver,
  createTestDatabase,
  openTestDatabase,
} from '@tests/support/testDatabase';
import { userTablesArbitrary } from '@tests/support/userTablesArbitrary';
import * as fc from 'fast-check';

import { createDefaultSettings } from '@/domain/settings';

import type { Database } from '../database';
import { selectNewestCleanse } from '../repositories/cleanseRepository';
import { updateSettings } from '../repositories/settingsRepository';
import { countUserRows, eraseUserTables, replaceUserTables } from '../userTables';
import { createBackupFile } from './backupFile';

const NOW = new Date('2027-03-09T13:00:00.000Z');

function exportBackup(database: Database) {
  return database.runTransaction((transaction) => createBackupFile(transaction, NOW));
}

test('export, erase and restore reproduce every user table', async () => {
  const database = await createTestDatabase();
  const property = fc.asyncProperty(userTablesArbitrary, async (tables) => {
    await database.runTransaction((transaction) => replaceUserTables(transaction, tables));
    const expectedTables = await readUserTables(database);

    const { text } = await exportBackup(database);
    await database.runTransaction(eraseUserTables);
    await restoreBackupText(database, text, NOW);

    expect(await readUserTables(database)).toEqual(expectedTables);
  });

  await fc.assert(property, { seed: 28, numRuns: 60 });
});

test.each(['not-started', 'planned', 'day-9', 'completed', 'abandoned', 'ten-years'] as const)(
  'reproduces the %s scenario in another database',
  async (scenario) => {
    const source = await createTestDatabase();
    const target = await createTestDatabase();
    await loadScenario(source, scenario, NOW);
    const { text } = await exportBackup(source);
    const changes = { lastBackupAt: NOW.toISOString() };
    await source.runTransaction((transaction) =>
      updateSettings(transaction, changes, createDefaultSettings('metric')),
    );

    await restoreBackupText(target, text, NOW);

    expect(await readUserTables(target)).toEqual(await readUserTables(source));
  },
);

test('restores the committed version 1 file', async () => {
  const database = await createTestDatabase();

  await restoreBackupText(database, SAMPLE_BACKUP_TEXT, NOW);

  expect(await readUserTables(database)).toEqual({
    ...createSampleBackup().tables,
    planned_meal: expect.arrayContaining(createSampleBackup().tables.planned_meal),
  });
});

test('replaces a conflicting upcoming meal in a backup of other content', async () => {
  const database = await createTestDatabase();
  const text = editSampleRow('planned_meal', { cleanse_id: 'cleanse-2', day_number: 20 }).replace(
    'cucumber',
    'kiwi',
  );

  await restoreBackupText(database, text, NOW);

  expect(
    await database.selectRows(
      "SELECT 1 FROM planned_meal WHERE day_number = 20 AND recipe_id = 'kiwi-greens-smoothie'",
    ),
  ).toEqual([]);
});

test('duplicates nothing when a file is restored twice', async () => {
  const database = await createTestDatabase();
  await restoreBackupText(database, SAMPLE_BACKUP_TEXT, NOW);
  const expectedCounts = await countUserRows(database);

  await restoreBackupText(database, SAMPLE_BACKUP_TEXT, NOW);

  expect(await countUserRows(database)).toEqual(expectedCounts);
});

test('completes a cleanse that was active in an old backup', async () => {
  const database = await createTestDatabase();

  await restoreBackupText(database, SAMPLE_BACKUP_TEXT, new Date('2027-09-01T12:00:00.000Z'));

  expect(await selectNewestCleanse(database)).toMatchObject({
    status: 'completed',
    endedAt: '2027-09-01T12:00:00.000Z',
  });
});

test('restores ten years of data in fewer than 100 statements', async () => {
  const driver = await createSeededDriver();
  const database = await openTestDatabase(driver);
  await loadScenario(database, 'ten-years', NOW);
  const { text } = await exportBackup(database);
  driver.statements.length = 0;

  await restoreBackupText(database, text, NOW);

  expect(driver.statements.length).toBeLessThan(100);
});
