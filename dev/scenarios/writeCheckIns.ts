import { upsertCheckIns } from '@/database/repositories/checkInRepository';
import type { CheckIn, EnergyLevel } from '@/domain/checkIn';
import { getCleanseDayDate, type Cleanse } from '@/domain/cleanse';
import { createIntegerSequence } from '@/domain/numbers';

import type { ScenarioContext } from './scenarioContext';

/** Repeats through the cleanse; null is a day with no check-in. */
const DAILY_ENERGY_LEVELS: (EnergyLevel | null)[] = [4, 3, 2, 3, null, 4, 4, 5, 4, null, 5];

const NOTES_BY_DAY_NUMBER: Record<number, string> = {
  3: 'Headache in the afternoon. Missing coffee more than bread.',
  7: 'Slept well. The gazpacho is worth making again.',
  15: 'Ate out with friends and found a good salad.',
  28: 'Keeping the breakfast smoothies.',
};

/** Leaves the current day without a check-in. */
export function writeCheckIns(
  { transaction, currentDate }: ScenarioContext,
  cleanse: Cleanse,
  loggedDayCount: number,
): Promise<void> {
  const checkIns = createIntegerSequence(1, loggedDayCount).flatMap((dayNumber): CheckIn[] => {
    const date = getCleanseDayDate(cleanse.startDate, dayNumber);
    const energyLevel = DAILY_ENERGY_LEVELS[(dayNumber - 1) % DAILY_ENERGY_LEVELS.length];
    if (!energyLevel || date === currentDate) return [];
    return [{ date, energyLevel, note: NOTES_BY_DAY_NUMBER[dayNumber] ?? null }];
  });
  return upsertCheckIns(transaction, checkIns);
}
