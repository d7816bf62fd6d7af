import type { Cleanse } from '@/domain/cleanse';
import { parseLocalDate } from '@/domain/localDate';
import type { MealEntry } from '@/domain/meal/meal';
import type { WeightEntry } from '@/domain/weight/weight';

/** An active cleanse that starts on 2027-03-01, so that day N is March N. */
export function createCleanse(fields: Partial<Cleanse> = {}): Cleanse {
  return {
    id: 'cleanse-1',
    startDate: parseLocalDate('2027-03-01'),
    status: 'active',
    createdAt: '2027-03-01T08:00:00.000Z',
    endedAt: null,
    abandonedDate: null,
    ...fields,
  };
}

export function createMealEntry(fields: Partial<MealEntry> = {}): MealEntry {
  return {
    id: 'meal-1',
    cleanseId: 'cleanse-1',
    date: parseLocalDate('2027-03-01'),
    slot: 'lunch',
    recipeId: null,
    freeText: 'An apple',
    time: '12:30',
    eaten: true,
    ...fields,
  };
}

export function createWeightEntry(date: string, weightKg: number, note?: string): WeightEntry {
  return { id: `weight-${date}`, date: parseLocalDate(date), weightKg, note: note ?? null };
}
