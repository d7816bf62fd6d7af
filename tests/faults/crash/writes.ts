import { startCleanse } from '@/database/cleanseLifecycle';
import type { Transaction } from '@/database/database';
import { replanUpcomingDays } from '@/database/planning';
import { restoreBackup } from '@/database/backup/backupFile';
import { abandonOpenCleanse } from '@/database/repositories/cleanseRepository';
import { upsertFoodPreferences } from '@/database/repositories/foodPreferencesRepository';
import { addPlanToGroceryList } from '@/database/repositories/shoppingRepository';
import { saveWeightEntry } from '@/database/repositories/weightRepository';
import { eraseUserTables } from '@/database/userTables';
import { DEFAULT_FOOD_PREFERENCES } from '@/domain/food/foodPreferences';
import { getLocalDate } from '@/domain/localDate';
import { createDefaultSettings } from '@/domain/settings';
import { parseValidBackup, SAMPLE_BACKUP_TEXT } from '@tests/support/backupFixtures';
import { createGroceryAddition } from '@tests/support/groceryFixtures';

type Write = (transaction: Transaction, createId: () => string) => Promise<unknown>;

// A local time, so that both processes derive the same date.
const NOW = new Date('2027-03-09T13:00');
const TODAY = getLocalDate(NOW);

/** Each write has several statements, and is valid after the one before it. */
const WRITES = {
  restoreBackup: async (transaction) =>
    restoreBackup(transaction, await parseValidBackup(transaction, SAMPLE_BACKUP_TEXT), NOW),
  async restartCleanse(transaction, createId) {
    await abandonOpenCleanse(transaction, NOW);
    await startCleanse(
      transaction,
      { startDate: TODAY, unitSystem: 'metric', startingWeightKg: 70 },
      { now: NOW, createId, settings: createDefaultSettings('metric') },
    );
  },
  replaceWeight: (transaction, createId) =>
    saveWeightEntry(transaction, { id: createId(), date: TODAY, weightKg: 69, note: null }, TODAY),
  async savePreferences(transaction) {
    await upsertFoodPreferences(transaction, { ...DEFAULT_FOOD_PREFERENCES, allergens: ['soy'] });
    await replanUpcomingDays(transaction, TODAY);
  },
  shopForPlan: (transaction, createId) =>
    addPlanToGroceryList(
      transaction,
      {
        cleanseId: null,
        days: [{ dayNumber: 1, servings: { 'kiwi-greens-smoothie': 1 } }],
        items: [createGroceryAddition(), createGroceryAddition({ name: 'Kale' })],
      },
      { now: NOW, createId },
    ),
  eraseAllData: eraseUserTables,
} satisfies Record<string, Write>;

export const WRITE_NAMES = Object.keys(WRITES);

/** The writes repeat in order, so `writeIndex` may be any non-negative integer. */
export async function applyWrite(transaction: Transaction, writeIndex: number): Promise<void> {
  let idCount = 0;
  const write = Object.values<Write>(WRITES)[writeIndex % WRITE_NAMES.length];
  await write?.(transaction, () => `id-${writeIndex}-${(idCount += 1)}`);
}
