import { createTestDatabase } from '@tests/support/testDatabase';

import type { EnergyLevel } from '@/domain/checkIn';
import { parseLocalDate } from '@/domain/localDate';

import type { Database } from '../database';
import { saveCheckIn, selectCheckIn } from './checkInRepository';

const DATE = parseLocalDate('2027-03-10');

function saveEnergyLevel(database: Database, energyLevel: EnergyLevel, currentDate: string) {
  return database.runTransaction((transaction) =>
    saveCheckIn(transaction, { date: DATE, energyLevel }, parseLocalDate(currentDate)),
  );
}

test('rejects a new check-in on a future date', async () => {
  const database = await createTestDatabase();
  await expect(saveEnergyLevel(database, 3, '2027-03-09')).rejects.toThrow(
    'date must not be after currentDate 2027-03-09, received 2027-03-10',
  );
});

test('updates a stored check-in after the current date has moved back', async () => {
  const database = await createTestDatabase();
  await saveEnergyLevel(database, 3, '2027-03-10');
  await saveEnergyLevel(database, 5, '2027-03-09');
  expect(await selectCheckIn(database, DATE)).toEqual({ date: DATE, energyLevel: 5, note: null });
});
