import { createTestDatabase } from '@tests/support/testDatabase';

import { findUnindexedAccesses } from './queryPlans';

test.each([
  'SELECT * FROM meal_entry WHERE slot = ?',
  'SELECT MAX(minutes) FROM workout_entry',
  'SELECT * FROM weight_entry ORDER BY weight_kg LIMIT 1',
  'SELECT * FROM weight_entry WHERE note = ? ORDER BY date LIMIT 1',
])('reports %s as unindexed', async (sql) => {
  expect(await findUnindexedAccesses(await createTestDatabase(), [sql])).toMatchObject([{ sql }]);
});

test('every foreign key to a cleanse is looked up through an index', async () => {
  const statements = ['DELETE FROM cleanse WHERE id = ?'];

  expect(await findUnindexedAccesses(await createTestDatabase(), statements)).toEqual([]);
});
