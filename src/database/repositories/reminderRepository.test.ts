import { createTestDatabase } from '@tests/support/testDatabase';

import { selectReminders, updateReminder } from './reminderRepository';

describe('selectReminders', () => {
  test('returns every kind disabled when no row exists', async () => {
    expect(await selectReminders(await createTestDatabase())).toEqual([
      { kind: 'guideline', isEnabled: false, time: '08:00' },
      { kind: 'water', isEnabled: false, time: '15:00' },
      { kind: 'preparation', isEnabled: false, time: '20:00' },
    ]);
  });
});

describe('updateReminder', () => {
  test('keeps the fields and the kinds that a change omits', async () => {
    const database = await createTestDatabase();
    await database.runTransaction(async (transaction) => {
      await updateReminder(transaction, { kind: 'water', time: '11:30' });
      await updateReminder(transaction, { kind: 'water', isEnabled: true });
    });
    expect(await selectReminders(database)).toEqual([
      { kind: 'guideline', isEnabled: false, time: '08:00' },
      { kind: 'water', isEnabled: true, time: '11:30' },
      { kind: 'preparation', isEnabled: false, time: '20:00' },
    ]);
  });
});
