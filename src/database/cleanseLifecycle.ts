import type { Cleanse } from '@/domain/cleanse';
import { getEarlierDate, getLocalDate, type LocalDate } from '@/domain/localDate';
import type { Settings, UnitSystem } from '@/domain/settings';

import type { Transaction } from './database';
import { assignNextPlan } from './planning';
import { insertCleanse } from './repositories/cleanseRepository';
import { updateSettings } from './repositories/settingsRepository';
import { saveWeightEntry } from './repositories/weightRepository';

export interface CleanseStart {
  startDate: LocalDate;
  unitSystem: UnitSystem;
  startingWeightKg: number | null;
}

interface StartContext {
  now: Date;
  createId: () => string;
  settings: Settings;
}

/** Creates the cleanse with its plan, stores its starting weight and completes onboarding. */
export async function startCleanse(
  transaction: Transaction,
  { startDate, unitSystem, startingWeightKg }: CleanseStart,
  { now, createId, settings }: StartContext,
): Promise<{ cleanse: Cleanse; settings: Settings }> {
  const currentDate = getLocalDate(now);
  const cleanse = await insertCleanse(transaction, { id: createId(), startDate }, now);
  await assignNextPlan(transaction, cleanse);
  if (startingWeightKg !== null) {
    const date = getEarlierDate(startDate, currentDate);
    const entry = { id: createId(), date, weightKg: startingWeightKg, note: null };
    await saveWeightEntry(transaction, entry, currentDate);
  }
  const changes = { unitSystem, onboarded: true };
  return { cleanse, settings: await updateSettings(transaction, changes, settings) };
}
