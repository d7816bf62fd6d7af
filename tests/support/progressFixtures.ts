import type { Transaction } from '@/database/database';
import { upsertWeightEntry } from '@/database/repositories/weightRepository';
import { parseLocalDate } from '@/domain/localDate';
import type { WeightSample } from '@/domain/weight/weightSeries';

/** Date to weight in kg, oldest first. */
type WeightsByDate = Record<string, number>;

export function createWeightSamples(weightsByDate: WeightsByDate): WeightSample[] {
  return Object.entries(weightsByDate).map(([date, weightKg]) => ({
    date: parseLocalDate(date),
    weightKg,
  }));
}

export async function writeWeights(
  transaction: Transaction,
  weightsByDate: WeightsByDate,
): Promise<void> {
  for (const sample of createWeightSamples(weightsByDate)) {
    await upsertWeightEntry(transaction, { ...sample, id: `weight-${sample.date}`, note: null });
  }
}
